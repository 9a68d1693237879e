// A switch for each kind of notification, and a way to try each one.
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Chip from '../../components/Chip';
import Field from '../../components/Field';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import { fireTestMessage } from '../../services/push/localGateway';
import { toast } from '../../stores/toast';
import { layout, space } from '../../theme';
import { readMuted, saveMuted } from './muted';
import { TOPICS } from './topics';

export default function NotificationSettings() {
  const [muted, setMuted] = useState([]);

  useEffect(() => {
    readMuted().then(setMuted, () => toast("Couldn't read your notification settings.", { tone: 'danger' }));
  }, []);

  async function turn(topic, isOn) {
    const changed = isOn ? muted.filter((each) => each !== topic) : [...muted, topic];
    setMuted(changed);
    try {
      await saveMuted(changed);
    } catch {
      setMuted(muted);
      toast("Couldn't save that on this device.", { tone: 'danger' });
    }
  }

  function sendTest(topic) {
    const { title, test } = TOPICS[topic];
    if (!fireTestMessage({ topic, title: `${title}: a test`, body: test })) {
      toast("This device couldn't register for notifications. Reopen the app to try again.", {
        tone: 'danger',
      });
    } else if (muted.includes(topic)) {
      toast(`${title} is off, so the test stayed hidden.`);
    }
  }

  return (
    <Section title="Notifications" footnote="No push service is connected, so only tests arrive for now.">
      {Object.entries(TOPICS).map(([topic, { title, icon, tone }]) => (
        <SwitchRow
          key={topic}
          icon={icon}
          tone={tone}
          title={title}
          value={!muted.includes(topic)}
          onChange={(isOn) => turn(topic, isOn)}
        />
      ))}
      <View style={styles.tests}>
        <Field label="Send a test">
          <View style={layout.wrap}>
            {Object.entries(TOPICS).map(([topic, { title }]) => (
              <Chip
                key={topic}
                label={title}
                aria-label={`Send a test: ${title}`}
                onPress={() => sendTest(topic)}
              />
            ))}
          </View>
        </Field>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  tests: { padding: space.lg },
});
