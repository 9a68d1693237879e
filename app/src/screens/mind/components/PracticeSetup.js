// The page before a practice: what it is, how long it will last, and Start.
import { activityType } from '@wellbeing/rules/catalogue';
import { SESSION_MINUTES } from '@wellbeing/rules/limits';
import { createElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import ChipRow from '../../../components/ChipRow';
import Heading from '../../../components/Heading';
import Screen from '../../../components/Screen';
import Stepper from '../../../components/Stepper';
import Text from '../../../components/Text';
import { iconOf } from '../../../data/activityIcons';
import { useIsCramped } from '../../../hooks/useRoom';
import { layout, radius, tones } from '../../../theme';

const inMinutes = (minutes) => `${minutes} min`;

// The second of the `usualMinutes` is chosen at first.
export default function PracticeSetup({ typeId, title, description, usualMinutes, step, onStart, children }) {
  const type = activityType(typeId);
  const [minutes, setMinutes] = useState(usualMinutes[1]);
  const isCramped = useIsCramped();
  const icon = createElement(iconOf(type), { size: 56, strokeWidth: 1.5, color: tones.mind.ink });

  return (
    <Screen
      variant="flow"
      title={type.name}
      footer={<Button title="Start" variant="flow" onPress={() => onStart(minutes)} />}
    >
      {children}
      <Card>
        {!isCramped && <View style={styles.picture}>{icon}</View>}
        <Heading variant="title" title={title} subtitle={description} />
      </Card>
      <Card>
        <Stepper
          label="Length"
          tone="mind"
          {...SESSION_MINUTES[typeId]}
          step={step}
          format={inMinutes}
          value={minutes}
          onChange={setMinutes}
        />
        <View style={layout.centred}>
          <ChipRow
            label="Usual lengths"
            tone="mind"
            options={usualMinutes.map((value) => ({ value, label: inMinutes(value) }))}
            value={minutes}
            onChange={setMinutes}
          />
        </View>
        <Text variant="caption" align="center">
          Earns {minutes * type.xpPerMinute} XP
        </Text>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  picture: { ...layout.centred, height: 140, borderRadius: radius.card, backgroundColor: tones.mind.tint },
});
