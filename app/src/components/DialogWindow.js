// What lifts a dialog above the app.
import { Modal } from 'react-native';
import useReducedMotion from '../hooks/useReducedMotion';

export default function DialogWindow({ label, onClose, children }) {
  const reduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      animationType={reduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
