// The health section of Settings: the switch, "Sync now", and the way to recent workouts and the privacy page.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { HeartPulse, List, ShieldCheck } from '../../../components/icons';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import SwitchRow from '../../../components/SwitchRow';
import { formatMoment } from '../../../data/format';
import { useMe } from '../../../hooks/useMe';
import { healthSourceFor } from '../../../services/health/source';
import { turnOff, turnOn } from '../../../services/health/sync';
import { useHealthSync } from '../../../stores/healthSync';
import { toast } from '../../../stores/toast';
import SyncAdvice from './SyncAdvice';
import SyncIntro from './SyncIntro';
import SyncNowRow from './SyncNowRow';

const SAMPLES_NOTE =
  'These are samples, for the demo only. One run is there twice, and a swim arrives late: tap Sync now to fetch it.';

function phoneOnlyHint({ healthSync, lastHealthSync }) {
  return healthSync && lastHealthSync
    ? `Your phone last synced ${formatMoment(lastHealthSync)}`
    : 'Turn it on there to import workouts from Apple Health or Health Connect';
}

export default function HealthSettings() {
  const navigation = useNavigation();
  const me = useMe();
  const ready = useHealthSync((sync) => Boolean(sync.source));
  const on = useHealthSync((sync) => sync.on);
  const lastSyncAt = useHealthSync((sync) => sync.lastSyncAt);
  const [introducing, setIntroducing] = useState(false);
  if (!me) return null;
  const source = healthSourceFor(me);

  const stop = () => turnOff().catch((error) => toast(error.message, { tone: 'danger' }));

  // The dialog stays up meanwhile, because iOS can't present its prompt from one that is closing.
  const start = () => turnOn().then(() => setIntroducing(false));

  return (
    <>
      <Section title="Health sync" footnote={source?.id === 'samples' && SAMPLES_NOTE}>
        {source ? (
          <SwitchRow
            icon={HeartPulse}
            tone="body"
            title="Sync workouts"
            hint={`From ${source.name}`}
            value={on}
            disabled={!ready}
            onChange={(wanted) => (wanted ? setIntroducing(true) : stop())}
          />
        ) : (
          <Row icon={HeartPulse} tone="body" title="Sync needs the phone app" hint={phoneOnlyHint(me)} />
        )}
        {on && <SyncNowRow />}
        {Boolean(on || lastSyncAt || me.lastHealthSync) && (
          <Row
            icon={List}
            title="Recent workouts"
            hint="What became of each one"
            onPress={() => navigation.navigate('HealthWorkouts')}
          />
        )}
        <Row
          icon={ShieldCheck}
          title="Your health data"
          hint="What is read and who sees it"
          onPress={() => navigation.navigate('HealthPrivacy')}
        />
      </Section>
      <SyncAdvice />
      {introducing && <SyncIntro onAgree={start} onClose={() => setIntroducing(false)} />}
    </>
  );
}
