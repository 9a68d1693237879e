// Asks for location, and looks again when the person comes back from the settings. Null until known.
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { checkAccess, requestAccess } from '../../services/location/gps';

const answerToRequest = () => requestAccess().catch(() => 'denied');

export default function useLocationAccess() {
  const [access, setAccess] = useState(null);
  const isBlocked = access !== null && access !== 'granted';

  async function ask() {
    const answer = await answerToRequest();
    setAccess(answer);
    return answer;
  }

  useEffect(() => {
    answerToRequest().then(setAccess);
  }, []);

  useEffect(() => {
    if (!isBlocked) return;
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') checkAccess().then(setAccess, () => {});
    });
    return () => subscription.remove();
  }, [isBlocked]);

  return { access, isBlocked, ask };
}
