// Me: the person's profile and totals, and the way to their own screens and their role's tools.
import Grid from '../../components/Grid';
import Heading from '../../components/Heading';
import {
  Award,
  BookOpen,
  Building2,
  ChartColumn,
  Gift,
  MessageCircle,
  Settings,
} from '../../components/icons';
import QueryState from '../../components/QueryState';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import StatTile from '../../components/StatTile';
import { formatNumber } from '../../data/format';
import { useHome } from '../../hooks/useHome';
import ProfileCard from './components/ProfileCard';
import SignOutButton from './components/SignOutButton';

const OWN_SCREENS = [
  { name: 'Journal', title: 'Journal', hint: 'Only you can read it', icon: BookOpen, tone: 'spirit' },
  {
    name: 'Badges',
    title: 'Badges',
    hint: "What you've earned, and what's next",
    icon: Award,
    tone: 'warning',
  },
  { name: 'Rewards', title: 'Rewards', hint: 'Spend your points', icon: Gift, tone: 'success' },
  { name: 'Thrive', title: 'Thrive sessions', hint: 'Your one-to-ones', icon: MessageCircle, tone: 'mind' },
];
const DASHBOARD = {
  name: 'Dashboard',
  title: 'Team dashboard',
  hint: 'Engagement and challenges',
  icon: ChartColumn,
};
const ADMIN = {
  name: 'Admin',
  title: 'Admin console',
  hint: 'People, rewards, goal and questions',
  icon: Building2,
};
const TOOLS = { manager: [DASHBOARD], admin: [DASHBOARD, ADMIN] };
const SETTINGS = {
  name: 'Settings',
  title: 'Settings',
  hint: 'Units, health sync, privacy',
  icon: Settings,
  tone: 'neutral',
};

// Tenths matter only while the total is small.
const hoursIn = (minutes) => (minutes < 600 ? Math.floor(minutes / 6) / 10 : Math.floor(minutes / 60));

const timeSpent = (minutes) =>
  minutes < 60 ? { value: minutes, unit: 'min' } : { value: formatNumber(hoursIn(minutes)), unit: 'h' };

export default function MeScreen({ navigation }) {
  const home = useHome();
  const me = home.data?.me;
  const tools = TOOLS[me?.role];
  const rowTo = ({ name, ...row }) => <Row key={name} {...row} onPress={() => navigation.navigate(name)} />;

  return (
    <Screen variant="tab" onRefresh={home.refetch}>
      <Heading variant="title" title="Your profile" />
      {me ? (
        <>
          <ProfileCard me={me} />
          <Grid columns={3}>
            <StatTile tone="body" label="Body" {...timeSpent(me.bodyMinutes)} />
            <StatTile tone="mind" label="Mind" {...timeSpent(me.mindMinutes)} />
            <StatTile tone="spirit" label="Spirit entries" value={formatNumber(me.spiritEntries)} />
          </Grid>
        </>
      ) : (
        <QueryState query={home} />
      )}
      <Section>{OWN_SCREENS.map(rowTo)}</Section>
      {tools && <Section>{tools.map(rowTo)}</Section>}
      <Section>{rowTo(SETTINGS)}</Section>
      <SignOutButton />
    </Screen>
  );
}
