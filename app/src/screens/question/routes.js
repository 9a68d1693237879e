// The daily question with its comment; Home's card needs no screen.
export default [
  { name: 'Question', path: 'question', presentation: 'flow', load: () => import('./QuestionScreen') },
];
