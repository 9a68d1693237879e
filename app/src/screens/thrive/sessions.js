// Reads and changes Thrive sessions, and says how one is described.
import { formatDay, formatTime } from '../../data/format';
import { useServerAction } from '../../hooks/useServerAction';
import { useServerData } from '../../hooks/useServerData';
import { queryClient } from '../../services/cache';

export const SESSIONS = '/thrive-sessions';
export const SESSION_LISTS = `${SESSIONS}?`;
// The two people often have a session open side by side.
const REFETCH_MS = 10_000;

const pathOf = (id) => `${SESSIONS}/${id}`;

export const useThriveSession = (id) =>
  useServerData(pathOf(id), { staleTime: 0, refetchInterval: REFETCH_MS });

// `run(changes)` resolves with whether they were saved, once the session on screen is the server's.
export function useSessionEdit(id) {
  const path = pathOf(id);
  const action = useServerAction((body) => ({ method: 'PATCH', path, body }), { refresh: [SESSION_LISTS] });

  async function run(changes) {
    const { ok, reply, error } = await action.run(changes);
    await queryClient.cancelQueries({ queryKey: [path] });
    if (ok) queryClient.setQueryData([path], reply);
    else if (error.refused) await queryClient.invalidateQueries({ queryKey: [path] });
    return ok;
  }

  return { ...action, run };
}

export const otherPersonIn = (session, userId) =>
  session.managerId === userId ? session.employeeName : session.managerName;

export const timeOf = ({ scheduledAt }) => `${formatDay(scheduledAt)} at ${formatTime(scheduledAt)}`;
