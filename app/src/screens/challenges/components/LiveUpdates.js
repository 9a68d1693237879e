// Keeps leaderboards and progress live for as long as someone is signed in.
import { useEffect } from 'react';
import { followChallenges } from '../../../services/live/updates';

export default function LiveUpdates() {
  useEffect(() => followChallenges(), []);
  return null;
}
