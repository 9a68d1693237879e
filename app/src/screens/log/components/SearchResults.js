// The activity types that match a search.
import { searchTypes } from '@wellbeing/rules/search';
import { useDeferredValue, useMemo } from 'react';
import Button from '../../../components/Button';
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

  const chooseOther = () => onChoose('other-workout');

  if (types.length > 0) {
    return (
      <>
        <TypeList types={types.slice(0, MOST_RESULTS)} onChoose={onChoose} />
        <Button small variant="plain" title="Not here? Use “Other workout”" onPress={chooseOther} />
      </>
    );
  }
  return (
    <EmptyState
      icon={Search}
      title="No activity by that name"
      message="Try another word for it. Whatever it was, it still counts."
      action={{ title: 'Choose “Other workout”', onPress: chooseOther }}
    />
  );
}
