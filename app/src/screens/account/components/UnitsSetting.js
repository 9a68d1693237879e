// The choice between kilometres and miles, kept on the server for all of a person's devices.
import { StyleSheet, View } from 'react-native';
import Field from '../../../components/Field';
import Section from '../../../components/Section';
import SegmentedControl from '../../../components/SegmentedControl';
import { useMe } from '../../../hooks/useMe';
import { useServerAction } from '../../../hooks/useServerAction';
import { updateMe } from '../../../services/cache';
import { space } from '../../../theme';

const UNITS = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
];

export default function UnitsSetting() {
  const me = useMe();
  const save = useServerAction((units) => ({ method: 'PATCH', path: '/me', body: { units } }));

  async function choose(units) {
    const { ok, reply } = await save.run(units);
    if (ok) updateMe(reply);
  }

  return (
    <Section title="Units">
      <View style={styles.inset}>
        <Field error={save.error?.message}>
          <SegmentedControl label="Units" options={UNITS} value={me?.units} onChange={choose} />
        </Field>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  inset: { padding: space.lg },
});
