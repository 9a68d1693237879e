// The editor's values, the problems beside its fields, and saving. `saved` is absent for a new challenge.
import {
  challengeProblems,
  LOCKED_FIELDS,
  lockProblems,
  publishProblems,
} from '@wellbeing/rules/challenges/editor';
import { localDay } from '@wellbeing/rules/days';
import { useState } from 'react';
import { changesTo, toChallenge, toValues } from '../editorForm';
import { useChallengeAction } from './useChallengeAction';

export function useEditor(start, saved) {
  const [opened] = useState(() => ({ values: toValues(start), isLocked: Boolean(saved?.locked) }));
  const [values, setValues] = useState(opened.values);
  // The status last asked for. Until there is one, a half-filled form isn't scolded.
  const [wanted, setWanted] = useState(null);
  const [refusal, setRefusal] = useState(null);
  const { run, busy } = useChallengeAction((write) => write);

  const original = toChallenge(opened.values);
  const challenge = toChallenge(values);
  const changes = changesTo(original, challenge);

  const problemsFor = (status) => ({
    ...(status === 'active' &&
      (!saved || saved.phase === 'draft') &&
      publishProblems(challenge, localDay(new Date()))),
    ...(opened.isLocked && lockProblems(original, challenge)),
    ...challengeProblems(challenge),
  });

  function change(fields) {
    setValues((current) => ({ ...current, ...fields }));
    setRefusal(null);
  }

  // Gives the saved challenge, or nothing if it wasn't saved.
  async function save(status) {
    setWanted(status);
    setRefusal(null);
    if (Object.keys(problemsFor(status)).length > 0) return undefined;
    const { reply, error } = await run(
      saved
        ? { method: 'PATCH', path: `/challenges/${saved.id}`, body: { ...changes, status } }
        : { method: 'POST', path: '/challenges', body: { ...challenge, status } },
    );
    setRefusal(error);
    return reply;
  }

  // For when someone joins while the editor is open.
  function undoLockedChanges() {
    const { team, startsAt, targets, tasks } = opened.values;
    change({ team, startsAt, targets, tasks });
  }

  const wasOvertaken = refusal?.code === 'locked' && LOCKED_FIELDS.some((field) => refusal.fields?.[field]);
  return {
    values,
    challenge,
    change,
    save,
    refusal,
    isLocked: opened.isLocked,
    isDirty: Object.keys(changes).length > 0,
    savingAs: busy ? wanted : null,
    problems: { ...refusal?.fields, ...(wanted && problemsFor(wanted)) },
    undoLockedChanges: wasOvertaken ? undoLockedChanges : null,
  };
}
