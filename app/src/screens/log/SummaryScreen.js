// What a saved activity, journal entry or answer earned: worked out here at once, then as the server confirms it.
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import Button from '../../components/Button';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import Shower from '../../components/Shower';
import { useOnline } from '../../hooks/useOnline';
import { useQueueResult } from '../../hooks/useQueueResult';
import Earnings from './components/Earnings';

// "Done" appears where "Save" was, so for this long it would take the second tap of a double tap.
const DOUBLE_TAP_MS = 400;

export default function SummaryScreen({ navigation, route }) {
  const item = useQueueResult(route.params?.key);
  const activity = item?.reply?.activity ?? item?.meta.activity;
  const isOnline = useOnline();
  const [isFresh, setIsFresh] = useState(true);
  const leave = (params) => navigation.popTo('Tabs', params);

  useEffect(() => {
    const timer = setTimeout(() => setIsFresh(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  // After a reload or a discard there is nothing left to sum up, and History shows what became of it.
  useEffect(() => {
    if (!activity && navigation.isFocused()) navigation.popTo('Tabs', { screen: 'History' });
  }, [activity, navigation]);
  if (!activity) return null;

  if (item.state === 'refused') {
    const review = <Button title="Review it" onPress={() => navigation.replace('SyncProblems')} />;
    return (
      <Screen variant="flow" close title="Not counted yet" onBack={() => leave()} footer={review}>
        <Notice tone="danger" title="The server didn't take this" message={item.error.message} />
        <Notice message="Nothing is lost: it is kept on this device for you to change, retry or discard." />
      </Screen>
    );
  }

  const shower = item.reply?.levelledUp ? 'confetti' : 'stars';
  const done = <Button variant="flow" title="Done" style={isFresh && styles.inert} onPress={() => leave()} />;
  return (
    <Screen
      variant="flow"
      close
      onBack={() => leave()}
      footer={done}
      overlay={<Shower key={shower} kind={shower} />}
    >
      <Earnings
        activity={activity}
        reply={item.reply}
        isDelayed={!item.reply && (!isOnline || Boolean(item.firstSentAt))}
      />
      <Button variant="plain" title="See it in History" onPress={() => leave({ screen: 'History' })} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  inert: { pointerEvents: 'none' },
});
