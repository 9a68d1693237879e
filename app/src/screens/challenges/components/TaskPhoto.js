// A task's photo: a `file` just picked, or by `id` from the offline queue or else the server.
import { Image } from 'expo-image';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Notice from '../../../components/Notice';
import { authHeaders } from '../../../services/http';
import { queuedFileUri } from '../../../services/queue';
import { serverUrl } from '../../../services/serverUrl';
import { uploadOf } from '../../../services/taskAnswers';
import { colors, radius } from '../../../theme';

async function sourceOf(id, uri) {
  if (uri) return { uri };
  const upload = uploadOf(id);
  if (upload) return { uri: await queuedFileUri(upload) };
  return { uri: `${serverUrl()}/photos/${id}`, headers: await authHeaders() };
}

// Give it a key that changes with the photo.
export default function TaskPhoto({ id, file, label }) {
  const [source, setSource] = useState(null);
  const [hasFailed, setFailed] = useState(false);
  const uri = file?.uri;

  useEffect(() => {
    if (!hasFailed) sourceOf(id, uri).then(setSource, () => setFailed(true));
  }, [id, uri, hasFailed]);

  if (hasFailed) {
    const retry = { title: 'Try again', onPress: () => setFailed(false) };
    return <Notice tone="warning" message="Couldn't load the photo." action={retry} />;
  }
  return (
    <Image
      accessible
      accessibilityLabel={label}
      source={source}
      contentFit="contain"
      // A copy on disk would outlive the sign-in.
      cachePolicy="memory"
      style={styles.photo}
      onError={() => setFailed(true)}
    />
  );
}

const styles = StyleSheet.create({
  photo: {
    width: '100%',
    aspectRatio: 4 / 3,
    overflow: 'hidden',
    borderRadius: radius.field,
    backgroundColor: colors.track,
  },
});
