// The activity types of one category.
import Screen from '../../components/Screen';
import { openType, SHELVES } from './choices';
import TypeList from './components/TypeList';

export default function CategoryScreen({ navigation, route }) {
  const { name, types } = SHELVES.find(({ id }) => id === route.params.id) ?? SHELVES[0];
  return (
    <Screen title={name}>
      <TypeList types={types} onChoose={(typeId) => openType(navigation, typeId)} />
    </Screen>
  );
}
