// The challenges that are for one team, latest first.
import { LIMITS } from '@wellbeing/rules/limits';
import EmptyState from '../../../components/EmptyState';
import Heading from '../../../components/Heading';
import { Trophy } from '../../../components/icons';
import LoadMore from '../../../components/LoadMore';
import QueryState from '../../../components/QueryState';
import { usePagedData } from '../../../hooks/usePagedData';
import OrganiserCard from '../../challenges/components/OrganiserCard';

export default function TeamChallenges({ teamId }) {
  const list = usePagedData(`/challenges?filter=all&limit=${LIMITS.pageRows}`, { persist: false });
  const challenges = list.items.filter((challenge) => challenge.teamId === teamId);
  const none = (
    <EmptyState icon={Trophy} title="None yet" message="A short one is a good way to get people started." />
  );
  return (
    <>
      <Heading title="Team challenges" />
      {challenges.map((challenge) => (
        <OrganiserCard key={challenge.id} challenge={challenge} />
      ))}
      {list.data ? challenges.length === 0 && none : <QueryState query={list} />}
      <LoadMore query={list} title="Look for earlier ones" />
    </>
  );
}
