// The state of the journal's form: the words, their draft on the device, and saving them.
import { useNavigation } from '@react-navigation/native';
import { localDay } from '@wellbeing/rules/days';
import { entryProblems } from '@wellbeing/rules/entry';
import { GRATITUDES, journalProblems } from '@wellbeing/rules/journal';
import { LIMITS } from '@wellbeing/rules/limits';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useDraft } from '../../hooks/useDraft';
import { saveEntry, wordsOf } from '../../services/journal';
import { toast } from '../../stores/toast';

const blankEntry = () => ({
  date: localDay(new Date()),
  gratitudes: Array(GRATITUDES).fill(''),
  reflection: '',
});

function dateProblem(day) {
  if (!/^\d{4}-\d\d-\d\d$/.test(day)) return 'Choose a date.';
  return entryProblems({ day }, { today: localDay(new Date()), daysBack: LIMITS.typedDaysBackOffered })
    .startedAt;
}

export function useEntryWriting(entry, refused) {
  const navigation = useNavigation();
  const draft = useDraft(`journal/${entry?.id ?? 'new'}`);
  const [blank, setBlank] = useState(blankEntry);
  const [freshId] = useState(randomUUID);
  const [hasTried, setTried] = useState(false);
  const [saving, setSaving] = useState({ busy: false, error: null });

  // Words for an entry that was deleted on another device can only be kept as a new one.
  const needsId = !entry || refused?.error.code === 'not_found';
  const isNew = needsId || Boolean(refused?.meta.activity);
  const choosesDate = isNew || Boolean(refused);
  const { date, gratitudes, reflection } = draft.value ?? entry ?? blank;
  const fields = { date, gratitudes, reflection };
  const problems = { ...journalProblems(fields), date: choosesDate ? dateProblem(date) : undefined };

  // A draft with no words would only carry an old date over to a later day.
  function change(changes) {
    const next = { ...fields, ...changes };
    if (entry || wordsOf(next)) return draft.keep(next);
    setBlank(next);
    draft.clear();
  }

  async function save() {
    setTried(true);
    if (Object.values(problems).some(Boolean)) return;
    setSaving({ busy: true, error: null });
    try {
      const id = needsId ? freshId : entry.id;
      const key = await saveEntry({ id, ...fields }, { isNew, replaces: refused?.key });
      draft.allowLeaving();
      draft.clear();
      if (isNew) return navigation.replace('Summary', { key });
      toast('Entry saved');
      navigation.goBack();
    } catch (error) {
      setSaving({ busy: false, error });
    }
  }

  return { draft, fields, choosesDate, problems: hasTried ? problems : {}, ...saving, change, save };
}
