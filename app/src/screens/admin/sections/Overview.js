// The console's first page: the organisation in numbers, and the steps that set a programme up.
import Grid from '../../../components/Grid';
import Heading from '../../../components/Heading';
import Notice from '../../../components/Notice';
import QueryState from '../../../components/QueryState';
import StatTile from '../../../components/StatTile';
import { formatNumber } from '../../../data/format';
import SetupChecklist from '../components/SetupChecklist';
import { useAdminData } from '../hooks/useAdminData';
import { Inbox } from '../icons';

export default function Overview({ open }) {
  const organisation = useAdminData('/organisation');
  const waiting = useAdminData('/redemptions?all=true&status=pending&limit=1');
  return (
    <QueryState query={organisation}>
      {({ name, counts }) => (
        <>
          <Heading variant="title" title={name} subtitle="Your wellbeing programme at a glance." />
          <Grid columns={3}>
            <StatTile value={formatNumber(counts.people)} label={counts.people === 1 ? 'Person' : 'People'} />
            <StatTile value={formatNumber(counts.signedIn)} label="Signed in" />
            <StatTile value={formatNumber(counts.teams)} label={counts.teams === 1 ? 'Team' : 'Teams'} />
          </Grid>
          {waiting.data?.items.length > 0 && (
            <Notice
              tone="warning"
              icon={Inbox}
              message="Redemptions are waiting for your decision."
              action={{ title: 'Review', onPress: () => open('redemptions') }}
            />
          )}
          <SetupChecklist counts={counts} open={open} />
        </>
      )}
    </QueryState>
  );
}
