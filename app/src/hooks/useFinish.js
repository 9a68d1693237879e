// Ends a timed session: runs `save`, which gives a queue key, and then shows that activity's summary.
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';

export function useFinish(save) {
  const navigation = useNavigation();
  const [state, setState] = useState({ isSaving: false, error: null });
  const hasBegun = useRef(false);

  async function finish() {
    if (hasBegun.current) return;
    hasBegun.current = true;
    setState({ isSaving: true, error: null });
    try {
      navigation.replace('Summary', { key: await save() });
    } catch (error) {
      hasBegun.current = false;
      setState({ isSaving: false, error });
    }
  }

  return { ...state, finish };
}
