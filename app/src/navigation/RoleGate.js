// Shows its screen only to the given roles, and tells anyone else why not.
import EmptyState from '../components/EmptyState';
import { Lock } from '../components/icons';
import QueryState from '../components/QueryState';
import Screen from '../components/Screen';
import { useHome } from '../hooks/useHome';

export default function RoleGate({ roles, children }) {
  const home = useHome();
  if (roles.includes(home.data?.me.role)) return children;
  return (
    <Screen title="No access">
      <QueryState query={home}>
        {() => (
          <EmptyState
            icon={Lock}
            title={`This is for ${roles.map((role) => `${role}s`).join(' and ')} only`}
            message="If you need it for your work, ask an admin to change your role."
          />
        )}
      </QueryState>
    </Screen>
  );
}
