// On Home: the challenges that the person is in, or the way to their first.
import { useNavigation } from '@react-navigation/native';
import Card from '../../../components/Card';
import Heading from '../../../components/Heading';
import { Trophy } from '../../../components/icons';
import Row from '../../../components/Row';
import { useHome } from '../../../hooks/useHome';
import ChallengeCard from './ChallengeCard';

export default function ActiveChallenges() {
  const navigation = useNavigation();
  const challenges = useHome().data?.challenges ?? [];

  if (challenges.length === 0) {
    return (
      <Card flush>
        <Row
          icon={Trophy}
          title="No challenges joined"
          hint="Find one to take on with your colleagues."
          onPress={() => navigation.navigate('Challenges', { filter: 'available' })}
        />
      </Card>
    );
  }
  return (
    <>
      <Heading title="Your challenges" />
      {challenges.map((challenge) => (
        <ChallengeCard key={challenge.id} challenge={challenge} />
      ))}
    </>
  );
}
