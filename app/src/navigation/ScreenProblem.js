// Stands in for a screen that could not be loaded or drawn.
import { useRoute } from '@react-navigation/native';
import EmptyState from '../components/EmptyState';
import { CircleAlert } from '../components/icons';
import Screen from '../components/Screen';
import { TABS } from './tabs';

export default function ScreenProblem({ message, onRetry }) {
  const { name } = useRoute();
  return (
    <Screen variant={name in TABS || name === 'SignIn' ? 'tab' : 'inner'}>
      <EmptyState
        icon={CircleAlert}
        title="Couldn't open this screen"
        message={message}
        action={{ title: 'Try again', onPress: onRetry }}
      />
    </Screen>
  );
}
