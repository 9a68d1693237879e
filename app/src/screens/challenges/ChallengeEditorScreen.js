// The one editor: a new challenge from a template, an earlier one run `again`, or changes to the one with `id`.
// A link may suggest a new one's `teamId` and `teamName`.
import { fromTemplate, runAgain } from '@wellbeing/rules/challenges/templates';
import { localDay } from '@wellbeing/rules/days';
import { useState } from 'react';
import EmptyState from '../../components/EmptyState';
import { Lock } from '../../components/icons';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import { useMe } from '../../hooks/useMe';
import { useServerData } from '../../hooks/useServerData';
import EditorForm from './components/EditorForm';
import TemplateChooser from './components/TemplateChooser';

function obstacleTo(me, saved) {
  if (saved && !saved.canManage) return 'Only its organiser or an admin can edit it.';
  if (saved?.phase === 'final') return 'Its results are final. You can run it again from its page.';
  if (!saved && me?.role === 'manager' && !me.teamId) {
    return 'Managers run challenges for their own team. Ask an admin to put you in one.';
  }
  return null;
}

export default function ChallengeEditorScreen({ route }) {
  const { id, again, ...suggested } = route.params ?? {};
  const me = useMe();
  const sourceId = id ?? again;
  const query = useServerData(sourceId ? `/challenges/${sourceId}` : null);
  const [template, setTemplate] = useState(null);
  const source = query.data;
  const title = id ? 'Edit challenge' : 'New challenge';
  const obstacle = obstacleTo(me, id && source);

  if (!me || obstacle || !(source || template)) {
    return (
      <Screen title={title}>
        {obstacle && <EmptyState icon={Lock} title="This isn't available" message={obstacle} />}
        {!obstacle && (sourceId ? <QueryState query={query} /> : <TemplateChooser onChoose={setTemplate} />)}
      </Screen>
    );
  }
  if (id) return <EditorForm title={title} start={source} saved={source} />;

  const today = localDay(new Date());
  const { teamId, teamName } = me.role === 'manager' ? me : (source ?? (suggested.teamName ? suggested : {}));
  const start = { ...(source ? runAgain(source, today) : fromTemplate(template, today)), teamId, teamName };
  return <EditorForm title={title} start={start} onRestart={template && (() => setTemplate(null))} />;
}
