// One month of the programme report.
import { LIMITS } from '@wellbeing/rules/limits';
import EmptyState from '../../../components/EmptyState';
import Grid from '../../../components/Grid';
import { Lock } from '../../../components/icons';
import Notice from '../../../components/Notice';
import StatTile from '../../../components/StatTile';
import Text from '../../../components/Text';
import { formatDate, formatNumber, plural } from '../../../data/format';
import useIsWide from '../hooks/useIsWide';
import Records from './Records';

const TOO_FEW = `more than ${LIMITS.smallestGroup} people took part`;
const tookPart = (row) => `${formatNumber(row.participants)} of ${formatNumber(row.people)}`;
const COLUMNS = [
  { title: 'Team', flex: 2, cell: (row) => row.team },
  { title: 'Took part', numeric: true, cell: tookPart, brief: (row) => `${tookPart(row)} took part` },
  { title: 'Participation', numeric: true, cell: (row) => `${row.participationPercent}%` },
  {
    title: 'Activities',
    numeric: true,
    cell: (row) => formatNumber(row.activities),
    brief: (row) => plural(row.activities, 'activity', 'activities'),
  },
  {
    title: 'Active minutes',
    numeric: true,
    cell: (row) => formatNumber(row.activeMinutes),
    brief: (row) => plural(row.activeMinutes, 'active minute'),
  },
];

export default function ReportMonth({ final, finalOn, total, teams }) {
  const isWide = useIsWide();
  if (!total) {
    return (
      <EmptyState
        icon={Lock}
        title="Not enough people to report on"
        message={`A month shows only if ${TOO_FEW}, so that no figure can be traced to one of them.`}
      />
    );
  }
  return (
    <>
      <Grid columns={isWide ? 4 : 2}>
        <StatTile
          value={formatNumber(total.participants)}
          label={`of ${formatNumber(total.people)} took part`}
        />
        <StatTile value={`${total.participationPercent}%`} label="Participation" />
        <StatTile value={formatNumber(total.activities)} label="Activities" />
        <StatTile value={formatNumber(total.activeMinutes)} label="Active minutes" />
      </Grid>
      {final ? (
        <>
          <Records label="Teams" columns={COLUMNS} items={teams} />
          <Text variant="caption">
            A team has its own row only if {TOO_FEW}. The rest are counted together, with one more team if
            they would be too few. Active minutes are Body minutes.
          </Text>
        </>
      ) : (
        <Notice
          icon={Lock}
          title="The month so far"
          message={`Figures by team appear on ${formatDate(finalOn)}, once they can no longer change. Watching a team's figures move could give one person's away.`}
        />
      )}
    </>
  );
}
