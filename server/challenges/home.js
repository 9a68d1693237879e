// TO FILL (boards)
import { z } from 'zod';

export const homeChallenge = z.object({});
export const activeChallenges = async () => [];
