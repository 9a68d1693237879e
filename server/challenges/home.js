// The challenges that Home shows: those that the person is in, ending soonest first.
import { listChallenges } from './list.js';

export { challenge as homeChallenge } from './shapes.js';

const MOST_SHOWN = 20;

export const activeChallenges = async (context) =>
  (await listChallenges(context, { filter: 'joined', limit: MOST_SHOWN })).items;
