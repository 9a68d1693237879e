// The five steps from an empty organisation to a running programme, ticked from what exists.
import { Check, Gift, Mail, Target, Trophy } from '../../../components/icons';
import Loading from '../../../components/Loading';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import { plural } from '../../../data/format';
import { useAdminData } from '../hooks/useAdminData';
import { Upload } from '../icons';

export default function SetupChecklist({ counts, open }) {
  const rewards = useAdminData('/rewards?all=true');
  const goals = useAdminData('/goals');
  const challenges = useAdminData('/challenges?limit=1');
  if ([rewards, goals, challenges].some((query) => query.isLoading)) return <Loading />;

  const hasAny = (query) => query.data?.items.length > 0;
  const hasStaff = counts.people > 1;
  const steps = [
    {
      section: 'import',
      icon: Upload,
      title: 'Import your staff',
      hint: 'One CSV file from your HR system brings in people, teams and managers.',
      done: hasStaff,
    },
    {
      section: 'rewards',
      icon: Gift,
      title: 'Add a reward',
      hint: 'Something worth saving points for.',
      done: hasAny(rewards),
    },
    {
      section: 'goal',
      icon: Target,
      title: 'Set a monthly goal',
      hint: 'One target that the whole company works toward.',
      done: hasAny(goals),
    },
    {
      section: 'challenges',
      icon: Trophy,
      title: 'Create a challenge',
      hint: 'Give people something to join on their first day.',
      done: hasAny(challenges),
    },
    {
      section: 'people',
      icon: Mail,
      title: 'Send the invitations',
      hint: hasStaff
        ? `${plural(counts.uninvited, 'person', 'people')} still to invite.`
        : 'Nobody is mailed until you say so.',
      done: hasStaff && counts.uninvited === 0,
    },
  ];

  return (
    <Section title={`Set-up: ${steps.filter((step) => step.done).length} of ${steps.length} done`}>
      {steps.map(({ section, icon, title, hint, done }) => (
        <Row
          key={section}
          title={title}
          onPress={() => open(section)}
          {...(done ? { icon: Check, tone: 'success', hint: 'Done' } : { icon, hint })}
        />
      ))}
    </Section>
  );
}
