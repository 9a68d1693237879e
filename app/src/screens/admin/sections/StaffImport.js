// Imports a staff file: choose it, see what it would change, then apply it.
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Notice from '../../../components/Notice';
import Text from '../../../components/Text';
import { plural } from '../../../data/format';
import { saveCsv } from '../../../services/saveCsv';
import { chooseFile } from '../chooseFile.web';
import ImportCounts from '../components/ImportCounts';
import RowErrors from '../components/RowErrors';
import SectionHeading from '../components/SectionHeading';
import useStaffImport from '../hooks/useStaffImport';
import { Download, Upload } from '../icons';

const EXAMPLE = [
  'Email,Name,Team,Role,Manager',
  'ada@example.com,Ada Okafor,Design,manager,',
  'ben@example.com,Ben Hale,Design,employee,ada@example.com',
].join('\r\n');

export default function StaffImport({ title, open }) {
  const { fileName, outcome, isApplied, busy, failure, preview, apply } = useStaffImport();
  const changes = outcome && outcome.created + outcome.updated;

  return (
    <>
      <SectionHeading title={title} about="You see a preview first, and nobody is mailed.">
        <Button
          small
          variant={outcome ? 'secondary' : 'main'}
          icon={Upload}
          title={fileName ? 'Choose another file' : 'Choose a file'}
          busy={busy && !outcome}
          disabled={busy && Boolean(outcome)}
          onPress={() => chooseFile(preview)}
        />
      </SectionHeading>
      {failure && <Notice tone="danger" title={`Couldn't import ${fileName}`} message={failure} />}
      {!outcome && (
        <Card>
          <Text variant="strong">A CSV file with one row for each person</Text>
          <Text>
            It needs an email and a name, whole or as first and last. It may also have a team, a role
            (employee, manager or admin) and the email of their manager. Other columns are ignored.
          </Text>
          <Text>
            Import it again whenever staff change. A blank cell keeps what you have, and people who are not in
            the file stay as they are.
          </Text>
          <Button
            small
            variant="plain"
            icon={Download}
            title="Download an example"
            onPress={() => saveCsv('staff-example.csv', EXAMPLE)}
          />
        </Card>
      )}
      {outcome && (
        <>
          <ImportCounts fileName={fileName} outcome={outcome} isApplied={isApplied}>
            {isApplied && (
              <Button variant="secondary" title="Back to set-up" onPress={() => open(undefined)} />
            )}
            {!isApplied && changes > 0 && (
              <Button title={`Import ${plural(changes, 'person', 'people')}`} busy={busy} onPress={apply} />
            )}
            {!isApplied && changes === 0 && <Notice message="This file would change nothing." />}
          </ImportCounts>
          <RowErrors errors={outcome.errors} />
        </>
      )}
    </>
  );
}
