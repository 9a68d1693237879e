// Stores filter by when a workout happened, not by when it arrived, so every sync rereads this whole window.
import { DAY_MS } from '@wellbeing/rules/days';

export const SYNC_DAYS = 90;

export const windowStart = () => new Date(Date.now() - SYNC_DAYS * DAY_MS);
