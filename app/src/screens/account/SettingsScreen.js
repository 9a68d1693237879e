// Settings: units, health sync, notifications, privacy and signing out.
import Constants from 'expo-constants';
import { ShieldCheck } from '../../components/icons';
import Row from '../../components/Row';
import Screen from '../../components/Screen';
import Section from '../../components/Section';
import Text from '../../components/Text';
import HealthSettings from '../health/components/HealthSettings';
import NotificationSettings from '../notifications/NotificationSettings';
import SignOutButton from './components/SignOutButton';
import UnitsSetting from './components/UnitsSetting';

export default function SettingsScreen({ navigation }) {
  return (
    <Screen title="Settings">
      <UnitsSetting />
      <HealthSettings />
      <NotificationSettings />
      <Section title="Privacy">
        <Row
          icon={ShieldCheck}
          tone="success"
          title="Who sees what"
          hint="What stays yours, and what is shared"
          onPress={() => navigation.navigate('WhoSeesWhat')}
        />
      </Section>
      <SignOutButton />
      <Text variant="caption" align="center">{`Trefoil ${Constants.expoConfig.version}`}</Text>
    </Screen>
  );
}
