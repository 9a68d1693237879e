// The deep blue page of a running practice, which keeps the screen on while the time runs.
import { StyleSheet } from 'react-native';
import Button from '../../../components/Button';
import { Pause, Play } from '../../../components/icons';
import KeepAwake from '../../../components/KeepAwake';
import Notice from '../../../components/Notice';
import Screen from '../../../components/Screen';
import { layout, space } from '../../../theme';

export default function Immersed({ paused, onPause, onResume, saving, stopButton, children, ...header }) {
  const toggle = paused
    ? { title: 'Resume', variant: 'light', icon: Play, onPress: onResume }
    : { title: 'Pause', variant: 'outline', icon: Pause, onPress: onPause };

  const controls = saving.error ? (
    <>
      <Notice tone="danger" message={saving.error.message} />
      <Button title="Try saving again" variant="light" onPress={saving.finish} />
    </>
  ) : (
    <>
      <Button {...toggle} busy={saving.isSaving} />
      {stopButton}
    </>
  );

  return (
    <Screen variant="immersive" contentStyle={styles.content} footer={controls} {...header}>
      {!paused && <KeepAwake />}
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { ...layout.centred, gap: space.xxl },
});
