// The person's activities during a challenge, each with what it added or why it added nothing.
import { activityType } from '@wellbeing/rules/catalogue';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import EmptyState from '../../components/EmptyState';
import { List } from '../../components/icons';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { amountOf, joinFacts } from '../../data/activityText';
import { formatDay } from '../../data/format';
import { useUnits } from '../../hooks/useUnits';
import { space } from '../../theme';
import TypeIcon from '../log/components/TypeIcon';
import PagedList from './components/PagedList';
import { useLiveList } from './hooks/useLiveData';
import { verdictText } from './wording';

export default function WhatCountedScreen({ navigation, route }) {
  const units = useUnits();
  const query = useLiveList(`/challenges/${route.params.id}/activities`);

  function renderVerdict({ item }) {
    const { id, typeId, day, buddy } = item.activity;
    const facts = joinFacts(
      formatDay(day),
      amountOf(item.activity, units),
      buddy && item.counted && 'Buddy, so doubled',
    );
    const hint = (
      <>
        {facts}
        {'\n'}
        <Text variant="caption" weight="600" tone={item.counted ? 'success' : 'warning'}>
          {verdictText(item)}
        </Text>
      </>
    );
    return (
      <Card flush style={styles.card}>
        <Row
          leading={<TypeIcon typeId={typeId} />}
          title={activityType(typeId).name}
          hint={hint}
          onPress={() => navigation.navigate('ActivityDetail', { id })}
        />
      </Card>
    );
  }

  const log = { title: 'Log an activity', onPress: () => navigation.navigate('Log') };
  return (
    <Screen title="What counted" scroll={false}>
      <PagedList
        query={query}
        keyExtractor={({ activity }) => activity.id}
        renderItem={renderVerdict}
        lead={<Text>Everything dated within the challenge. Only you can see this list.</Text>}
        empty={<EmptyState icon={List} title="Nothing logged on these dates" action={log} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: space.sm },
});
