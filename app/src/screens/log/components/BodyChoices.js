// The Body pillar in the picker: recents and favourites first, then GPS and sync, popular types and the categories.
import { useNavigation } from '@react-navigation/native';
import { activityType } from '@wellbeing/rules/catalogue';
import Grid from '../../../components/Grid';
import GridTile from '../../../components/GridTile';
import Heading from '../../../components/Heading';
import Row from '../../../components/Row';
import Section from '../../../components/Section';
import { iconOf } from '../../../data/activityIcons';
import { useFavouriteTypes } from '../../../hooks/useFavouriteTypes';
import { useActivities } from '../../../hooks/useActivities';
import { useHealthSync } from '../../../stores/healthSync';
import HealthSyncRow from '../../health/components/HealthSyncRow';
import { openType, POPULAR_TYPES, repeatsOf, SHELVES } from '../choices';
import GpsRow from './GpsRow';
import RepeatTiles from './RepeatTiles';

const RECENTS_SHOWN = 4;

export default function BodyChoices() {
  const navigation = useNavigation();
  const hasHealthStore = useHealthSync((sync) => Boolean(sync.source));
  const repeats = repeatsOf(useActivities().items, RECENTS_SHOWN);
  const favourites = useFavouriteTypes().ids.map(activityType).filter(Boolean);
  const offered = new Set([...repeats.map(({ typeId }) => typeId), ...favourites.map(({ id }) => id)]);
  const popular = offered.size < RECENTS_SHOWN ? POPULAR_TYPES.filter(({ id }) => !offered.has(id)) : [];

  const tiles = (title, types) =>
    types.length > 0 && (
      <>
        <Heading title={title} />
        <Grid>
          {types.map((type) => (
            <GridTile
              key={type.id}
              icon={iconOf(type)}
              tone="body"
              title={type.name}
              hint={`${type.xpPerMinute} XP a minute`}
              onPress={() => openType(navigation, type.id)}
            />
          ))}
        </Grid>
      </>
    );

  return (
    <>
      <RepeatTiles title="Recent" repeats={repeats} />
      {tiles('Favourites', favourites)}
      <Section>
        <GpsRow />
        {hasHealthStore && <HealthSyncRow />}
      </Section>
      {tiles('Popular', popular)}
      <Heading title="Browse" />
      <Section>
        {SHELVES.map((shelf) => (
          <Row
            key={shelf.id}
            icon={iconOf(shelf)}
            tone="body"
            title={shelf.name}
            value={shelf.types.length}
            onPress={() => navigation.navigate('LogCategory', { id: shelf.id })}
          />
        ))}
      </Section>
    </>
  );
}
