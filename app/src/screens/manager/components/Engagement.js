// A team's engagement figures, or the reason why they are held back.
import { LIMITS } from '@wellbeing/rules/limits';
import Card from '../../../components/Card';
import Grid from '../../../components/Grid';
import Heading from '../../../components/Heading';
import { EyeOff } from '../../../components/icons';
import Notice from '../../../components/Notice';
import QueryState from '../../../components/QueryState';
import StatTile from '../../../components/StatTile';
import Text from '../../../components/Text';
import { plural } from '../../../data/format';
import { useServerData } from '../../../hooks/useServerData';

const ENOUGH = `${LIMITS.smallestGroup} or more people besides you`;
const SMALL_TEAM = `Figures appear for ${ENOUGH}, so that nobody can be singled out.`;
const FEW_ANSWERS = `The average uses days on which ${ENOUGH} answered, from 24 hours after each day ends, so that nobody's answer can be worked out.`;

function figuresOf(team) {
  const isSmall = team.activePercent === null;
  return (
    <>
      <Heading
        variant="title"
        title={team.teamName}
        subtitle={`${plural(team.people, 'person', 'people')}, not counting you`}
      />
      {!isSmall && (
        <Card>
          <Heading title="Activity" />
          <StatTile
            tinted
            tone="success"
            label="Active in the last 7 days"
            value={`${team.activePercent}%`}
          />
          <Grid>
            <StatTile tinted label="Activities per person in 7 days" value={team.activitiesPerPerson7} />
            <StatTile tinted label="Activities per person in 30 days" value={team.activitiesPerPerson30} />
          </Grid>
        </Card>
      )}
      <Card>
        <Heading
          title={isSmall ? 'Activity and scores' : 'Daily question'}
          subtitle={!isSmall && 'The last 30 days'}
        />
        {!isSmall && (
          <Grid columns={team.averageScore === null ? 1 : 2}>
            <StatTile tinted tone="mind" label="Response rate" value={`${team.responseRate}%`} />
            {team.averageScore !== null && (
              <StatTile
                tinted
                tone="spirit"
                label="Average score"
                value={team.averageScore.toFixed(1)}
                unit={'of\u00a05'}
              />
            )}
          </Grid>
        )}
        {team.averageScore === null && (
          <Notice
            tone="neutral"
            icon={EyeOff}
            title="Not enough responses"
            message={isSmall ? SMALL_TEAM : FEW_ANSWERS}
          />
        )}
      </Card>
      <Text variant="caption">
        Journals, answers, comments and activity lists stay private to each person.
      </Text>
    </>
  );
}

export default function Engagement({ teamId }) {
  return <QueryState query={useServerData(`/teams/${teamId}/engagement`)}>{figuresOf}</QueryState>;
}
