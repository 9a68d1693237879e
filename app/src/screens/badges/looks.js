// The name, icon and hue of each ladder.
import { BookOpen, Flame, Zap } from '../../components/icons';
import { PILLARS } from '../../data/pillars';

export const LOOKS = {
  body: { ...PILLARS.body, tone: 'body' },
  mind: { ...PILLARS.mind, tone: 'mind' },
  spirit: { ...PILLARS.spirit, tone: 'spirit' },
  level: { name: 'Level', icon: Zap, tone: 'brand' },
  streak: { name: 'Streak', icon: Flame, tone: 'warning' },
  learning: { name: 'Learning', icon: BookOpen, tone: 'success' },
};

export const unlockedTitle = (badges) =>
  badges.length === 1 ? 'Badge unlocked' : `${badges.length} badges unlocked`;
