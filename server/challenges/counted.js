// TO FILL (boards)
import { z } from 'zod';

export const challengeEffect = z.object({});
export const countedToward = z.object({});
export const explainCounting = async () => [];
