// The coming days' questions. A built-in one is asked on any day for which none is written.
import { LIMITS } from '@wellbeing/rules/limits';
import { useState } from 'react';
import Button from '../../../components/Button';
import QueryState from '../../../components/QueryState';
import { formatDay } from '../../../data/format';
import QuestionForm, { KIND_NAMES } from '../components/QuestionForm';
import Records from '../components/Records';
import SectionHeading from '../components/SectionHeading';
import { useAdminData } from '../hooks/useAdminData';

const DAYS_AT_A_TIME = 14;
const COLUMNS = [
  { title: 'Day', cell: (question) => formatDay(question.date) },
  { title: 'Question', flex: 4, cell: (question) => question.text },
  { title: 'Answer', flex: 1.1, cell: (question) => KIND_NAMES[question.kind], brief: () => null },
  {
    title: 'Source',
    cell: (question) => (question.builtIn ? 'Built in' : 'Yours'),
    brief: (question) => !question.builtIn && 'Yours',
  },
];

export default function Questions({ title }) {
  const query = useAdminData(`/questions?days=${LIMITS.pageRows}`);
  const [daysShown, setDaysShown] = useState(DAYS_AT_A_TIME);
  const [editing, setEditing] = useState(null);
  return (
    <>
      <SectionHeading
        title={title}
        about="One a day. Open a day to ask your own in place of the built-in one."
      />
      <QueryState query={query}>
        {({ items }) => (
          <>
            <Records label={title} columns={COLUMNS} items={items.slice(0, daysShown)} onOpen={setEditing} />
            {daysShown < items.length && (
              <Button
                variant="plain"
                title="Show more"
                onPress={() => setDaysShown(daysShown + DAYS_AT_A_TIME)}
              />
            )}
          </>
        )}
      </QueryState>
      {editing && <QuestionForm question={editing} onClose={() => setEditing(null)} />}
    </>
  );
}
