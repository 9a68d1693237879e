// What every write through the ledger tells the person.
import { z } from 'zod';
import { profile, readProfile } from '../account/profile.js';
import { badge } from '../badges/unlocked.js';
import { challengeEffect } from '../challenges/counted.js';

export const outcome = z.object({
  earned: z.object({ xp: z.int(), points: z.int() }),
  levelledUp: z.boolean(),
  challenges: z.array(challengeEffect),
  badges: z.array(badge),
  me: profile,
});

export const NOTHING_EARNED = { earned: { xp: 0, points: 0 }, levelledUp: false, challenges: [], badges: [] };

// A route's `present` step. The profile is left out of receipts, so a replay never brings back an old one.
export const withProfile = async (context, result) => ({ me: await readProfile(context), ...result });
