// A team's engagement and challenges: a manager's own team, or any that an admin chooses.
import { useState } from 'react';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { Plus, Users } from '../../components/icons';
import Screen from '../../components/Screen';
import { useMe } from '../../hooks/useMe';
import { refresh } from '../../services/cache';
import SearchPicker from '../admin/components/SearchPicker';
import Engagement from './components/Engagement';
import TeamChallenges from './components/TeamChallenges';

const NO_TEAM = {
  admin: { title: 'Choose a team', message: 'You can look at any team in your organisation.' },
  manager: {
    title: "You aren't in a team yet",
    message: 'Ask an admin to add you to the team that you run.',
  },
};

export default function DashboardScreen({ navigation }) {
  const me = useMe();
  const [chosen, setChosen] = useState(null);
  const { id: teamId, name: teamName } = chosen ?? { id: me.teamId, name: me.teamName };

  const newChallenge = (
    <Button
      icon={Plus}
      title="New challenge"
      onPress={() => navigation.navigate('ChallengeEditor', { teamId, teamName })}
    />
  );
  return (
    <Screen
      title="Team dashboard"
      onRefresh={() => refresh(['/teams/', '/challenges'])}
      footer={teamId && newChallenge}
    >
      {me.role === 'admin' && (
        <SearchPicker
          label="Team"
          path="/teams"
          searchLabel="Search teams"
          noneLabel={me.teamId ? 'My team' : 'None chosen'}
          value={chosen}
          onChange={setChosen}
        />
      )}
      {teamId ? (
        <>
          <Engagement teamId={teamId} />
          <TeamChallenges teamId={teamId} />
        </>
      ) : (
        <EmptyState icon={Users} {...NO_TEAM[me.role]} />
      )}
    </Screen>
  );
}
