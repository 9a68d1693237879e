// The privacy policy for health data. Health Connect opens it, whether or not anyone is signed in.
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import Heading from '../../components/Heading';
import Screen from '../../components/Screen';
import Text from '../../components/Text';
import { space } from '../../theme';
import Fact from './components/Fact';
import { WHAT_IS_READ, WHO_SEES_IT, YOUR_CHOICES } from './privacyFacts';

const SECTIONS = { 'What is read': WHAT_IS_READ, 'Who sees it': WHO_SEES_IT, 'Your choices': YOUR_CHOICES };

export default function HealthPrivacyScreen() {
  return (
    <Screen title="Your health data">
      <Text variant="reading">
        With your permission, Trefoil reads the workouts that other apps record, so that they earn XP and
        count toward your challenges. It stores them on your employer&apos;s Trefoil server, sends them
        nowhere else, and never uses them for advertising.
      </Text>
      {Object.entries(SECTIONS).map(([title, facts]) => (
        <Fragment key={title}>
          <Heading title={title} />
          <Card style={styles.facts}>
            {facts.map((fact) => (
              <Fact key={fact.title} {...fact} />
            ))}
          </Card>
        </Fragment>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  facts: { gap: space.lg },
});
