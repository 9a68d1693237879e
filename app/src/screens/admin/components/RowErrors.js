// The rows of a staff file that are skipped, each with its reason.
import { useState } from 'react';
import Button from '../../../components/Button';
import Heading from '../../../components/Heading';
import Table from './Table';

const ROWS_AT_A_TIME = 50;
const COLUMNS = [
  { title: 'Row', cell: (error) => String(error.row) },
  { title: 'Problem', flex: 6, cell: (error) => error.message },
];

export default function RowErrors({ errors }) {
  const [shown, setShown] = useState(ROWS_AT_A_TIME);
  if (errors.length === 0) return null;
  return (
    <>
      <Heading title="Skipped rows" subtitle="Fix them in the file and import it again, now or later." />
      <Table label="Skipped rows" columns={COLUMNS} items={errors.slice(0, shown)} />
      {errors.length > shown && (
        <Button variant="plain" title="Show more" onPress={() => setShown(shown + ROWS_AT_A_TIME)} />
      )}
    </>
  );
}
