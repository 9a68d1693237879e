// Shows a query's data, or that it is loading or has failed. A copy that can't be refreshed says how old it is.
import { formatMoment } from '../data/format';
import { useOnline } from '../hooks/useOnline';
import EmptyState from './EmptyState';
import { CircleAlert, CloudOff } from './icons';
import Loading from './Loading';
import Notice from './Notice';

export default function QueryState({ query, children }) {
  const { data, error, fetchStatus, dataUpdatedAt, refetch } = query;
  const isOffline = !useOnline();
  const retry = { title: 'Try again', busy: fetchStatus === 'fetching', onPress: () => refetch() };

  if (error?.refused)
    return <EmptyState icon={CircleAlert} title="This isn't available" message={error.message} />;
  if (data === undefined && !error) return <Loading />;
  if (data === undefined) {
    const message = isOffline ? "You're offline. Connect to the internet to see this." : error.message;
    return <EmptyState icon={CloudOff} title="Couldn't load this" message={message} action={retry} />;
  }
  return (
    <>
      {(error || isOffline) && (
        <Notice
          tone="warning"
          icon={CloudOff}
          title={isOffline ? "You're offline" : "Can't reach the server"}
          message={`Last updated ${formatMoment(dataUpdatedAt)}.`}
          action={retry}
        />
      )}
      {children?.(data)}
    </>
  );
}
