// TO FILL (rewards)
import { z } from 'zod';

export const goalProgress = z.object({});
export const currentGoal = async () => null;
