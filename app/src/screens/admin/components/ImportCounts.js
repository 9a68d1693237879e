// What a staff file would change, or has changed.
import { View } from 'react-native';
import Card from '../../../components/Card';
import Grid from '../../../components/Grid';
import { Check, Eye } from '../../../components/icons';
import IconTile from '../../../components/IconTile';
import StatTile from '../../../components/StatTile';
import Text from '../../../components/Text';
import { formatNumber, plural } from '../../../data/format';
import { layout } from '../../../theme';
import useIsWide from '../hooks/useIsWide';

const TEAMS_NAMED = 12;

export default function ImportCounts({ fileName, outcome, isApplied, children }) {
  const { created, updated, unchanged, errors, newTeams, headings } = outcome;
  const teamNames = newTeams.slice(0, TEAMS_NAMED).join(', ') + (newTeams.length > TEAMS_NAMED ? '…' : '.');
  return (
    <Card>
      <View role="status" style={layout.row}>
        <IconTile icon={isApplied ? Check : Eye} tone={isApplied ? 'success' : 'brand'} />
        <View style={layout.grow}>
          <Text variant="strong">{isApplied ? `Imported ${fileName}` : `Preview of ${fileName}`}</Text>
          <Text>
            {isApplied
              ? 'Nobody has been mailed. Send the invitations from People.'
              : 'Nothing has changed yet.'}
          </Text>
        </View>
      </View>
      <Grid columns={useIsWide() ? 4 : 2}>
        <StatTile tinted tone="success" value={formatNumber(created)} label="New" />
        <StatTile tinted value={formatNumber(updated)} label="Updated" />
        <StatTile tinted tone="neutral" value={formatNumber(unchanged)} label="Unchanged" />
        <StatTile
          tinted
          tone={errors.length > 0 ? 'danger' : 'neutral'}
          value={formatNumber(errors.length)}
          label="Skipped"
        />
      </Grid>
      <Text>Columns read: {headings.join(', ')}.</Text>
      {newTeams.length > 0 && (
        <Text>
          {plural(newTeams.length, 'new team')}: {teamNames}
        </Text>
      )}
      {children}
    </Card>
  );
}
