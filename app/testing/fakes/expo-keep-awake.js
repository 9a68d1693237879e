// Stands in for expo-keep-awake. `isKeptAwake` says whether anything holds the screen on.
import { useEffect } from 'react';

let holders = 0;

export const isKeptAwake = () => holders > 0;

export function useKeepAwake() {
  useEffect(() => {
    holders += 1;
    return () => {
      holders -= 1;
    };
  }, []);
}
