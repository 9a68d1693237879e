// For an organiser: how many joined and finished, who did which task, and the export.
import { useState } from 'react';
import Button from '../../components/Button';
import Grid from '../../components/Grid';
import Heading from '../../components/Heading';
import { Flag, Trophy, Users } from '../../components/icons';
import QueryState from '../../components/QueryState';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import StatTile from '../../components/StatTile';
import Text from '../../components/Text';
import { joinFacts } from '../../data/activityText';
import { formatNumber } from '../../data/format';
import { api } from '../../services/http';
import { saveCsv } from '../../services/saveCsv';
import { toast } from '../../stores/toast';
import { useChallenge, useSummary } from './hooks/useLiveData';
import { Download } from './icons';
import { peopleText } from './ranks';
import { audienceOf, timingOf } from './wording';

export default function ChallengeResultsScreen({ navigation, route }) {
  const { id } = route.params;
  const detail = useChallenge(id);
  const summary = useSummary(id);
  const [isExporting, setExporting] = useState(false);
  const challenge = detail.data;

  async function exportResults() {
    setExporting(true);
    try {
      await saveCsv(
        `${challenge.title} results.csv`,
        await api.get(`/challenges/${id}/results.csv`, { as: 'text' }),
      );
    } catch (error) {
      toast(error.message, { tone: 'danger' });
    }
    setExporting(false);
  }

  const renderTask = (task, { joined, private: hidden, tasksDone }) => (
    <Row
      key={task.id}
      title={task.prompt}
      hint={
        joined > hidden &&
        `Done by ${formatNumber(tasksDone[task.id] ?? 0)} of ${formatNumber(joined - hidden)}`
      }
      {...(challenge.canReadAnswers && {
        onPress: () => navigation.navigate('TaskAnswers', { id, taskId: task.id }),
      })}
    />
  );

  const renderCounts = (counts) => (
    <>
      <Heading title={challenge.title} subtitle={joinFacts(timingOf(challenge), audienceOf(challenge))} />
      <Grid>
        <StatTile icon={Users} label="Joined" value={formatNumber(counts.joined)} />
        <StatTile icon={Flag} tone="success" label="Finished" value={formatNumber(counts.finished)} />
      </Grid>
      {counts.private > 0 && (
        <Text variant="caption">
          {peopleText(counts.private)} joined privately. Private progress is left out of the finishers, the
          task counts, the leaderboard and the export.
        </Text>
      )}
      {challenge.tasks.length > 0 && (
        <Section
          title="Tasks"
          footnote={!challenge.canReadAnswers && `Only ${challenge.organiserName} can read the answers.`}
        >
          {challenge.tasks.map((task) => renderTask(task, counts))}
        </Section>
      )}
      <Section>
        <Row
          icon={Trophy}
          title="See the leaderboard"
          onPress={() => navigation.navigate('Leaderboard', { id })}
        />
      </Section>
      <Button
        variant="secondary"
        icon={Download}
        title="Export results as CSV"
        busy={isExporting}
        onPress={exportResults}
      />
    </>
  );

  return (
    <Screen title="Results" onRefresh={summary.refetch}>
      {challenge ? <QueryState query={summary}>{renderCounts}</QueryState> : <QueryState query={detail} />}
    </Screen>
  );
}
