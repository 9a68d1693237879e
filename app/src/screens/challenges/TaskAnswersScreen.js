// For a challenge's organiser: the answers to one task, newest first. They are never kept on the device.
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import Heading from '../../components/Heading';
import { MessageCircle } from '../../components/icons';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { joinFacts } from '../../data/activityText';
import { formatDay } from '../../data/format';
import { space } from '../../theme';
import AnswerCard from './components/AnswerCard';
import PagedList from './components/PagedList';
import { useChallenge, useLiveList } from './hooks/useLiveData';

function renderAnswer({ item }) {
  const name = item.name ?? 'Someone taking part privately';
  return (
    <AnswerCard answer={item} photoLabel={`Photo from ${name}`} style={styles.card}>
      <View>
        <Text variant="label">{name}</Text>
        <Text variant="caption">{joinFacts(item.teamName, formatDay(item.day))}</Text>
      </View>
    </AnswerCard>
  );
}

export default function TaskAnswersScreen({ route }) {
  const { id, taskId } = route.params;
  const task = useChallenge(id).data?.tasks.find((each) => each.id === taskId);
  const query = useLiveList(`/tasks/${taskId}/responses`, { persist: false, staleTime: 0 });
  return (
    <Screen title="Answers" scroll={false}>
      <PagedList
        query={query}
        header={task && <Heading title={task.prompt} subtitle="These were written for you alone." />}
        empty={
          <EmptyState
            icon={MessageCircle}
            title="No answers yet"
            message="They appear here as people do the task."
          />
        }
        renderItem={renderAnswer}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.md },
});
