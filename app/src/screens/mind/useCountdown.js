// Follows a session as it runs down, and calls `onOver` once when no time is left.
import { isPaused } from '@wellbeing/rules/stopwatch';
import * as Haptics from 'expo-haptics';
import { useEffect, useEffectEvent } from 'react';
import { useNow } from '../../hooks/useNow';
import { elapsedMs, secondsLeft } from './countdown';

export default function useCountdown(session, onOver) {
  const paused = isPaused(session.watch);
  const now = useNow(!paused);
  const left = secondsLeft(session, now);
  const isOver = left === 0;
  const end = useEffectEvent(onOver);

  useEffect(() => {
    if (!isOver) return;
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(() => {});
    end();
  }, [isOver]);

  return { paused, elapsedMs: elapsedMs(session, now), secondsLeft: left };
}
