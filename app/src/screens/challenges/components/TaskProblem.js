// Why a task's answer or its photo couldn't sync, with a way to send it again.
import Notice from '../../../components/Notice';
import { retryItem } from '../../../services/queue';
import { toast } from '../../../stores/toast';

export default function TaskProblem({ task: { problem } }) {
  if (!problem) return null;
  const retry = () => retryItem(problem.key).catch(({ message }) => toast(message, { tone: 'danger' }));
  return (
    <Notice
      tone="danger"
      title={`${problem.label} couldn't sync`}
      message={problem.error.message}
      action={{ title: 'Retry', onPress: retry }}
    />
  );
}
