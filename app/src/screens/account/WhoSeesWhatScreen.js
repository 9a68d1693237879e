// Who can see each kind of a person's data, in plain words.
import { LIMITS } from '@wellbeing/rules/limits';
import Heading from '../../components/Heading';
import {
  Activity,
  BookOpen,
  Building2,
  Camera,
  ChartColumn,
  Gift,
  Lock,
  MessageCircle,
  Route,
  Target,
  Trophy,
  Users,
} from '../../components/icons';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Section from '../../components/Section';

const AUDIENCES = [
  {
    heading: 'Only you',
    tone: 'success',
    rows: [
      { icon: BookOpen, title: 'Your journal', hint: 'Managers and admins cannot open it.' },
      { icon: MessageCircle, title: 'Daily answers', hint: 'Both what you chose and any comment.' },
      { icon: Activity, title: 'Your activities', hint: 'The list, and which types you do.' },
      { icon: Route, title: 'GPS routes', hint: 'Where you went is never shared.' },
      { icon: Lock, title: 'Private Thrive notes', hint: 'Hidden from the other person in the session too.' },
    ],
  },
  {
    heading: 'You and a few others',
    tone: 'brand',
    rows: [
      {
        icon: Trophy,
        title: 'Challenge standing',
        hint: 'Everyone who can see a challenge sees your name, team, progress and active days, unless you take part privately.',
      },
      {
        icon: Camera,
        title: 'Task answers and photos',
        hint: "The challenge's organiser sees them. Location data is removed from photos.",
      },
      {
        icon: Users,
        title: 'Thrive sessions',
        hint: 'The two people in a session see its agenda, shared notes and actions.',
      },
      { icon: Gift, title: 'Rewards you redeem', hint: 'Admins see them, so that they can hand them out.' },
    ],
  },
  {
    heading: 'Only as a group',
    tone: 'spirit',
    rows: [
      {
        icon: ChartColumn,
        title: 'Team engagement',
        hint: `Your team's managers and admins see how active the team is and its average answer, with no names, and only for ${LIMITS.smallestGroup} or more people besides themselves.`,
      },
      {
        icon: Building2,
        title: 'Programme report',
        hint: `Admins see monthly totals of people taking part, activities and active minutes, with no names, and only where more than ${LIMITS.smallestGroup} people took part.`,
      },
      {
        icon: Target,
        title: 'Company goal',
        hint: "Everyone sees the whole company's total, with no names. In a very small company, others may be able to tell your share.",
      },
    ],
  },
];

export default function WhoSeesWhatScreen() {
  return (
    <Screen title="Who sees what">
      <Heading
        title="What's personal stays yours"
        subtitle="Your employer provides Trefoil. This is what it shows of you, and to whom."
      />
      {AUDIENCES.map(({ heading, tone, rows }) => (
        <Section key={heading} title={heading}>
          {rows.map((row) => (
            <Row key={row.title} tone={tone} {...row} />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
