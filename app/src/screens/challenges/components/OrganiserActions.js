// What a challenge's organiser or an admin can do with it.
import { useNavigation } from '@react-navigation/native';
import { hasEnded } from '@wellbeing/rules/challenges/schedule';
import { ChartColumn, Pencil, Repeat, Trash2 } from '../../../components/icons';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import { confirm } from '../../../stores/dialog';
import { toast } from '../../../stores/toast';
import { useChallengeAction } from '../hooks/useChallengeAction';

export default function OrganiserActions({ challenge: { id, title, phase, canManage } }) {
  const navigation = useNavigation();
  const { run } = useChallengeAction(() => ({ method: 'DELETE', path: `/challenges/${id}` }));
  if (!canManage) return null;

  async function deleteDraft() {
    const question = {
      title: 'Delete this draft?',
      message: title,
      confirmLabel: 'Delete',
      destructive: true,
    };
    if (!(await confirm(question))) return;
    const { error } = await run();
    if (error) return toast(error.message, { tone: 'danger' });
    toast('Draft deleted');
    navigation.goBack();
  }

  const opening = (screen, params) => () => navigation.navigate(screen, params);
  return (
    <Section title="Organising">
      {phase !== 'draft' && (
        <Row
          icon={ChartColumn}
          title="Results and answers"
          hint="Counts, task answers and the export"
          onPress={opening('ChallengeResults', { id })}
        />
      )}
      {phase !== 'final' && <Row icon={Pencil} title="Edit" onPress={opening('ChallengeEditor', { id })} />}
      {hasEnded(phase) && (
        <Row
          icon={Repeat}
          title="Run it again"
          hint="The same challenge, with new dates"
          onPress={opening('ChallengeEditor', { again: id })}
        />
      )}
      {phase === 'draft' && (
        <Row icon={Trash2} tone="danger" title="Delete draft" trailing={false} onPress={deleteDraft} />
      )}
    </Section>
  );
}
