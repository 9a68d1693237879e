// The tabs in order, each with its icon.
import { Calendar, House, Trophy, User } from '../components/icons';

export const TABS = { Home: House, History: Calendar, Challenges: Trophy, Me: User };

// These two bring the list library with them, which Home can do without.
export const loadHistory = () => import('../screens/history/HistoryScreen');
export const loadChallenges = () => import('../screens/challenges/ChallengesScreen');
