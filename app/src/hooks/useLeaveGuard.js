// Asks before leaving a screen that holds unsaved work. Call the function that it returns once the work is saved.
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { confirm } from '../stores/dialog';
import useUnloadWarning from './useUnloadWarning';

const QUESTION = {
  title: 'Discard your changes?',
  message: "What you entered hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  destructive: true,
};

export const confirmDiscard = (wording) => confirm({ ...QUESTION, ...wording });

export default function useLeaveGuard(hasUnsavedWork, wording) {
  const navigation = useNavigation();
  const mayLeave = useRef(false);

  useUnloadWarning(hasUnsavedWork);
  usePreventRemove(Boolean(hasUnsavedWork), async ({ data }) => {
    if (mayLeave.current || (await confirmDiscard(wording))) navigation.dispatch(data.action);
  });

  return function allowLeaving() {
    mayLeave.current = true;
  };
}
