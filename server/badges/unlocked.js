// TO FILL (rewards)
import { z } from 'zod';

export const badge = z.object({});
export const unseenBadges = async () => [];
export const badgesUnlocked = () => [];
