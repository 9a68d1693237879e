// Unsaved writing, kept on the device as it is typed. `value` is null while there is none.
import { useEffect, useState } from 'react';
import { personalStorage } from '../services/personalStorage';
import useLeaveGuard from './useLeaveGuard';

const UNKEPT = { message: "This device couldn't keep a draft, so what you wrote would be lost." };

// `name` must stay the same for as long as the component is mounted.
export function useDraft(name) {
  const [value, setValue] = useState(undefined);
  const [isUnreadable, setUnreadable] = useState(false);
  const [isKept, setKept] = useState(true);
  const key = `draft/${name}`;
  const allowLeaving = useLeaveGuard(value && !isKept, UNKEPT);

  useEffect(() => {
    if (!isUnreadable) personalStorage.get(key).then(setValue, () => setUnreadable(true));
  }, [key, isUnreadable]);

  function keep(next) {
    setValue(next);
    personalStorage.set(key, next).then(
      () => setKept(true),
      () => setKept(false),
    );
  }

  // A draft that can't be removed is only offered once more.
  function clear() {
    setValue(null);
    personalStorage.remove(key).catch(() => {});
  }

  const retry = isUnreadable ? () => setUnreadable(false) : null;
  return { isReady: value !== undefined, retry, value, isKept, keep, clear, allowLeaving };
}
