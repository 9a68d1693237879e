// Today's question and the person's latest answer. `question` is null while the device has only another day's.
import { localDay } from '@wellbeing/rules/days';
import { useEffect, useState } from 'react';
import { useHome } from '../../hooks/useHome';
import { useQueued } from '../../hooks/useQueued';
import { useSyncProblems } from '../../hooks/useSyncProblems';

// Checked often rather than timed for midnight, since timers stop while a phone sleeps.
const DAY_CHECK_MS = 5000;
const currentDay = () => localDay(new Date());

function useToday() {
  const [today, setToday] = useState(currentDay);
  useEffect(() => {
    const timer = setInterval(() => setToday(currentDay()), DAY_CHECK_MS);
    return () => clearInterval(timer);
  }, []);
  return today;
}

export function useDailyQuestion() {
  const home = useHome();
  const { refetch } = home;
  const today = useToday();
  const known = home.data?.question;
  const isOutdated = Boolean(known) && known.date !== today;
  const isForIt = (item) => item.kind === 'answer' && item.recordId === known?.id;
  const queued = useQueued('answer').findLast(isForIt);
  // An admin may have replaced the question since it was fetched.
  const wasRefused = useSyncProblems().some(({ item }) => isForIt(item));

  useEffect(() => {
    if (isOutdated || wasRefused) refetch({ cancelRefetch: false });
  }, [isOutdated, wasRefused, today, refetch]);

  if (!known || isOutdated) return { home, question: null };
  return {
    home,
    question: known,
    answer: queued?.body ?? known.answer,
    isPending: queued?.state === 'queued',
  };
}
