// The photo of a task's answer, from the camera or the library. A value is `{ id }`, `{ file }` or null.
import { useState } from 'react';
import { Linking, View } from 'react-native';
import Button from '../../../components/Button';
import Field from '../../../components/Field';
import { Camera, ImageIcon, Trash2 } from '../../../components/icons';
import Notice from '../../../components/Notice';
import { CameraRefused, choosePhoto, takePhoto } from '../../../services/photos';
import { layout } from '../../../theme';
import TaskPhoto from './TaskPhoto';

const NO_CAMERA = {
  message: 'Trefoil may not use the camera. Allow it in Settings, or choose a photo from your library.',
  action: { title: 'Settings', onPress: () => Linking.openSettings() },
};
const UNREADABLE = { message: "That couldn't be opened as a photo. Try another, such as a JPEG or PNG." };

export default function PhotoField({ value, error, onChange }) {
  const [busyWith, setBusyWith] = useState(null);
  const [trouble, setTrouble] = useState(null);

  async function pickWith(pick, title) {
    setBusyWith(title);
    setTrouble(null);
    try {
      const file = await pick();
      if (file) onChange({ file });
    } catch (failure) {
      setTrouble(failure instanceof CameraRefused ? NO_CAMERA : UNREADABLE);
    }
    setBusyWith(null);
  }

  const renderSource = (title, icon, pick) => (
    <Button
      small
      variant="secondary"
      icon={icon}
      title={title}
      busy={busyWith === title}
      style={layout.grow}
      onPress={() => pickWith(pick, title)}
    />
  );

  return (
    <Field label="Your photo" error={error}>
      {value && <TaskPhoto key={value.id ?? value.file.uri} {...value} label="Your photo" />}
      <View style={layout.row}>
        {renderSource('Camera', Camera, takePhoto)}
        {renderSource('Library', ImageIcon, choosePhoto)}
      </View>
      {value && (
        <Button
          small
          variant="destructive"
          icon={Trash2}
          title="Remove photo"
          onPress={() => onChange(null)}
        />
      )}
      {trouble && <Notice tone="warning" {...trouble} />}
    </Field>
  );
}
