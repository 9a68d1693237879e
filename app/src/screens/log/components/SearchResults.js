// The activity types that match a search.
import { searchTypes } from '@wellbeing/rules/search';
import { useDeferredValue, useMemo } from 'react';
import EmptyState from '../../../components/EmptyState';
import { Search } from '../../../components/icons';
import TypeList from './TypeList';

const MOST_RESULTS = 20;

export default function SearchResults({ query, bodyOnly, onChoose }) {
  const settled = useDeferredValue(query);
  const types = useMemo(
    () => searchTypes(settled).filter((type) => !bodyOnly || type.pillar === 'body'),
    [settled, bodyOnly],
  );

  if (types.length > 0) return <TypeList types={types.slice(0, MOST_RESULTS)} onChoose={onChoose} />;
  return (
    <EmptyState
      icon={Search}
      title="No activity by that name"
      message="Try another word for it. Whatever it was, it still counts."
      action={{ title: 'Choose “Other workout”', onPress: () => onChoose('other-workout') }}
    />
  );
}
