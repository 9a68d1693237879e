// The journal, and the page on which an entry is written.
export default [
  { name: 'Journal', path: 'journal', load: () => import('./JournalScreen') },
  {
    name: 'JournalEntry',
    path: 'journal/entry',
    presentation: 'flow',
    load: () => import('./JournalEntryScreen'),
  },
];
