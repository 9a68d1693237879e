// The state of a console form: its values, the problems beside each field, and saving.
import { useState } from 'react';
import { useServerAction } from '../../../hooks/useServerAction';
import { toast } from '../../../stores/toast';

// Reads "1,000" and "1 000" as people type them; anything else that isn't a whole number is NaN.
export const wholeNumberIn = (text) =>
  /^(\d+|\d{1,3}([,. ]\d{3})+)$/.test(text.trim()) ? Number(text.replace(/\D/g, '')) : NaN;

// A record with an id is edited; one without is created.
export const saveTo = (path, record) =>
  record.id ? { method: 'PATCH', path: `${path}/${record.id}` } : { method: 'POST', path };

// `toWrite(values)` gives { method, path, body }, and `problemsOf(body)` gives { field: 'message' }.
export function useRecordForm({ initial, toWrite, problemsOf, refresh, savedMessage, onClose }) {
  const [opened] = useState(initial);
  const [values, setValues] = useState(initial);
  const [problems, setProblems] = useState({});
  const { run, busy, error } = useServerAction((write) => write, { refresh });

  const set = (name) => (value) => {
    setValues((current) => ({ ...current, [name]: value }));
    setProblems((current) => ({ ...current, [name]: undefined }));
  };

  async function send(write, doneMessage) {
    const result = await run(write);
    if (!result.ok) return setProblems(result.error.fields ?? {});
    toast(doneMessage);
    onClose();
  }

  async function submit() {
    const write = toWrite(values);
    const found = problemsOf(write.body);
    setProblems(found);
    if (Object.keys(found).length === 0) await send(write, savedMessage);
  }

  const isBesideField = Object.keys(error?.fields ?? {}).some((name) => name in values);
  return {
    values,
    busy,
    send,
    submit,
    onClose,
    failure: isBesideField ? null : error?.message,
    isDirty: JSON.stringify(values) !== JSON.stringify(opened),
    choice: (name) => ({ value: values[name], error: problems[name], onChange: set(name) }),
    text: (name) => ({
      value: values[name],
      error: problems[name],
      onChangeText: set(name),
      onSubmitEditing: submit,
    }),
  };
}
