// The three pillars as screens show them. A pillar's id is also the name of its tone in the theme.
import { Activity, Brain, Sparkles } from '../components/icons';

export const PILLARS = {
  body: { name: 'Body', icon: Activity },
  mind: { name: 'Mind', icon: Brain },
  spirit: { name: 'Spirit', icon: Sparkles },
};
