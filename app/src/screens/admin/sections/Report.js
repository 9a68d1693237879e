// The programme report: participation and activity by team and month.
import { useState } from 'react';
import Button from '../../../components/Button';
import ChipRow from '../../../components/ChipRow';
import QueryState from '../../../components/QueryState';
import { formatMonth } from '../../../data/format';
import { api } from '../../../services/http';
import { saveCsv } from '../../../services/saveCsv';
import { toast } from '../../../stores/toast';
import ReportMonth from '../components/ReportMonth';
import SectionHeading from '../components/SectionHeading';
import { useAdminData } from '../hooks/useAdminData';
import { Download } from '../icons';

async function download() {
  try {
    await saveCsv('programme-report.csv', await api.get('/reports/programme.csv', { as: 'text' }));
  } catch (error) {
    toast(error.message, { tone: 'danger' });
  }
}

export default function Report({ title }) {
  const query = useAdminData('/reports/programme');
  const [chosen, setChosen] = useState(null);
  return (
    <>
      <SectionHeading
        title={title}
        about="Participation and activity by team and month. Never about individuals."
      >
        <Button small variant="secondary" icon={Download} title="Download CSV" onPress={download} />
      </SectionHeading>
      <QueryState query={query}>
        {({ months }) => {
          const shown =
            months.find(({ month }) => month === chosen) ?? months.find(({ final }) => final) ?? months[0];
          const options = months.map(({ month }) => ({ value: month, label: formatMonth(month) }));
          return (
            <>
              <ChipRow label="Month" options={options} value={shown.month} onChange={setChosen} />
              <ReportMonth {...shown} />
            </>
          );
        }}
      </QueryState>
    </>
  );
}
