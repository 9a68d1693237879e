// The foot of a paged list: a button for the next page, while there is one.
import Button from './Button';

export default function LoadMore({ query, title = 'Show more' }) {
  if (!query.hasNextPage) return null;
  return <Button variant="plain" title={title} busy={query.isFetchingNextPage} onPress={query.loadMore} />;
}
