// Says why sync is stuck, if it is, and what to do.
import Button from '../../../components/Button';
import Notice from '../../../components/Notice';
import { useHealthSync } from '../../../stores/healthSync';
import { adviceFor } from '../advice';

export default function SyncAdvice() {
  const { source, problem, foundNothing } = useHealthSync();
  const advice = source && adviceFor(source, problem ?? (foundNothing && 'empty'));
  if (!advice) return null;
  return (
    <>
      <Notice tone={problem ? 'warning' : 'brand'} title={advice.title} message={advice.message} />
      {advice.action && <Button small variant="secondary" {...advice.action} />}
    </>
  );
}
