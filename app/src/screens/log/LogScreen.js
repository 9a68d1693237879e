// The picker: a pillar, then a type, or a search across them all.
import { useState } from 'react';
import ChipRow from '../../components/ChipRow';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import { PILLAR_OPTIONS } from '../../data/pillarOptions';
import { openType } from './choices';
import BodyChoices from './components/BodyChoices';
import InAppChoices from './components/InAppChoices';
import SearchResults from './components/SearchResults';

export default function LogScreen({ navigation, route }) {
  const suggested = PILLAR_OPTIONS.find(({ value }) => value === route.params?.pillar);
  const [pillar, setPillar] = useState(suggested?.value ?? 'body');
  const [query, setQuery] = useState('');

  return (
    <Screen title="Log activity">
      <SearchField label="Search activities" value={query} onChangeText={setQuery} />
      {query.trim() ? (
        <SearchResults query={query} onChoose={(typeId) => openType(navigation, typeId)} />
      ) : (
        <>
          <ChipRow scroll label="Pillar" options={PILLAR_OPTIONS} value={pillar} onChange={setPillar} />
          {pillar === 'body' ? <BodyChoices /> : <InAppChoices pillar={pillar} />}
        </>
      )}
    </Screen>
  );
}
