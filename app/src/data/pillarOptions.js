// The pillars as options for a row of chips.
import { PILLARS } from './pillars';

export const PILLAR_OPTIONS = Object.entries(PILLARS).map(([pillar, { name, icon }]) => ({
  value: pillar,
  label: name,
  icon,
  tone: pillar,
}));
