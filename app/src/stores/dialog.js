// Questions that wait for the person's answer, asked one at a time.
import { create } from 'zustand';

export const useDialogs = create(() => ({ questions: [], hosts: [] }));

// Resolves to true when the person confirms. With `cancelLabel: null` it only informs.
export const confirm = (question) =>
  new Promise((resolve) => {
    useDialogs.setState(({ questions }) => ({ questions: [...questions, { ...question, resolve }] }));
  });

export function answerQuestion(confirmed) {
  const [asked, ...waiting] = useDialogs.getState().questions;
  useDialogs.setState({ questions: waiting });
  asked?.resolve(confirmed);
}

export function declineQuestions() {
  useDialogs.getState().questions.forEach(() => answerQuestion(false));
}

// iOS shows a dialog over another only from inside it, so the newest host does the asking.
export function addHost(id) {
  useDialogs.setState(({ hosts }) => ({ hosts: [...hosts, id] }));
  return () => useDialogs.setState(({ hosts }) => ({ hosts: hosts.filter((host) => host !== id) }));
}
