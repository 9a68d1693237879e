// The editor's pillar targets, each with what it asks of a person per day.
import { dailyPreview } from '@wellbeing/rules/challenges/editor';
import { PILLAR_TARGETS, unitOf } from '@wellbeing/rules/challenges/parts';
import Card from '../../../components/Card';
import Field from '../../../components/Field';
import Heading from '../../../components/Heading';
import TextField from '../../../components/TextField';
import { useIsLargeText } from '../../../hooks/useRoom';
import { PART_LOOKS } from '../wording';
import FixedField from './FixedField';

export default function EditorTargets({ values, challenge, problems, change, isLocked }) {
  // Large text leaves the number no room beside its unit.
  const isLarge = useIsLargeText();
  const previews = dailyPreview(challenge);

  function renderTarget([part, target]) {
    const { name, icon } = PART_LOOKS[part];
    const [label, value, unit] = [`${name} target`, values.targets[target], unitOf(part)];
    if (isLocked) return <FixedField key={part} label={label} value={value ? `${value} ${unit}` : 'None'} />;
    const preview = previews.find((each) => each.part === part);
    return (
      <TextField
        key={part}
        label={isLarge ? `${label}, in ${unit}` : label}
        icon={icon}
        suffix={isLarge ? undefined : unit}
        placeholder="None"
        inputMode="numeric"
        value={value}
        hint={preview && `About ${preview.text}`}
        error={problems[`targets.${target}`]}
        onChangeText={(text) => change({ targets: { ...values.targets, [target]: text } })}
      />
    );
  }

  return (
    <Card>
      <Heading
        title="Targets"
        subtitle="For each person, over the whole challenge. Every part weighs the same."
      />
      {problems.targets && <Field error={problems.targets} />}
      {Object.entries(PILLAR_TARGETS).map(renderTarget)}
    </Card>
  );
}
