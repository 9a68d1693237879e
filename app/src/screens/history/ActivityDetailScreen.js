// One activity: its numbers, its route, its XP and the challenges that it counted toward.
import { useIsFocused } from '@react-navigation/native';
import { localDay } from '@wellbeing/rules/days';
import { useEffect, useRef, useState } from 'react';
import Button from '../../components/Button';
import { BookOpen, MessageCircle, Pencil } from '../../components/icons';
import QueryState from '../../components/QueryState';
import Screen from '../../components/Screen';
import { useActivity } from '../../hooks/useActivity';
import CountedToward from '../challenges/components/CountedToward';
import RoutePreview from '../gps/components/RoutePreview';
import ActivityFacts from './components/ActivityFacts';
import DeleteActivity from './components/DeleteActivity';
import XpStory from './components/XpStory';

// Journal entries and answers are changed on their own screens; breathing and focus sessions not at all.
function editorOf({ id, typeId, pillar, day }) {
  if (pillar === 'body')
    return { title: 'Edit', icon: Pencil, screen: 'LogForm', params: { activityId: id } };
  if (typeId === 'journal')
    return { title: 'Open the entry', icon: BookOpen, screen: 'JournalEntry', params: { id } };
  if (typeId === 'daily-question' && day === localDay(new Date())) {
    return { title: 'See your answer', icon: MessageCircle, screen: 'Question' };
  }
  return null;
}

export default function ActivityDetailScreen({ navigation, route }) {
  // While its deletion awaits a verdict, the activity is gone from the data but stays on screen.
  const [deleting, setDeleting] = useState(null);
  const query = useActivity(deleting ? null : route.params.id);
  const activity = deleting ?? query.data;

  // A journal entry is deleted on its own screen, which then comes back to this one.
  const isShown = Boolean(activity) && !query.error;
  const wasShown = useRef(false);
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isShown) wasShown.current = true;
    else if (wasShown.current && isFocused) navigation.goBack();
  }, [isShown, isFocused, navigation]);

  if (!isShown) {
    return (
      <Screen title="Activity">
        <QueryState query={query} />
      </Screen>
    );
  }

  const editor = editorOf(activity);
  const footer = editor && (
    <Button
      variant="secondary"
      icon={editor.icon}
      title={editor.title}
      onPress={() => navigation.navigate(editor.screen, editor.params)}
    />
  );
  return (
    <Screen title="Activity" footer={footer}>
      <ActivityFacts activity={activity} />
      <RoutePreview activity={activity} />
      <XpStory activity={activity} />
      <CountedToward activity={activity} />
      {activity.durationSec > 0 && <DeleteActivity activity={activity} onDeleting={setDeleting} />}
    </Screen>
  );
}
