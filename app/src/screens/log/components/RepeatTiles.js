// Recent activities as tiles that open the form already filled in.
import { useNavigation } from '@react-navigation/native';
import { activityType } from '@wellbeing/rules/catalogue';
import Grid from '../../../components/Grid';
import GridTile from '../../../components/GridTile';
import Heading from '../../../components/Heading';
import { iconOf } from '../../../data/activityIcons';
import { amountOf } from '../../../data/activityText';
import { useUnits } from '../../../hooks/useUnits';

export default function RepeatTiles({ title, repeats, children }) {
  const navigation = useNavigation();
  const units = useUnits();
  if (repeats.length === 0) return null;

  return (
    <>
      <Heading title={title} />
      <Grid>
        {repeats.map((repeat, index) => {
          const type = activityType(repeat.typeId);
          return (
            <GridTile
              key={type.id}
              label={`Repeat ${type.name}, ${amountOf(repeat, units)}`}
              icon={iconOf(type)}
              tone="body"
              filled={index === 0}
              title={type.name}
              hint={amountOf(repeat, units)}
              onPress={() => navigation.navigate('LogForm', repeat)}
            />
          );
        })}
        {children}
      </Grid>
    </>
  );
}
