// The tabs in order, each with its icon.
import { Calendar, House, Trophy, User } from '../components/icons';

export const TABS = { Home: House, History: Calendar, Challenges: Trophy, Me: User };
