// The console's sections, in the order of its menu. An id is the last part of the section's address.
import {
  ChartColumn,
  Gift,
  MessageCircle,
  Settings,
  Target,
  Trophy,
  User,
  Users,
} from '../../../components/icons';
import { Inbox, ListChecks, Upload } from '../icons';
import Challenges from './Challenges';
import Goals from './Goals';
import Organisation from './Organisation';
import Overview from './Overview';
import People from './People';
import Questions from './Questions';
import Redemptions from './Redemptions';
import Report from './Report';
import Rewards from './Rewards';
import StaffImport from './StaffImport';
import Teams from './Teams';

export const SECTIONS = [
  { title: 'Overview', icon: ListChecks, Content: Overview },
  { id: 'people', title: 'People', icon: User, Content: People },
  { id: 'import', title: 'Import staff', icon: Upload, Content: StaffImport },
  { id: 'teams', title: 'Teams', icon: Users, Content: Teams },
  { id: 'challenges', title: 'Challenges', icon: Trophy, Content: Challenges },
  { id: 'goal', title: 'Monthly goal', icon: Target, Content: Goals },
  { id: 'questions', title: 'Daily questions', icon: MessageCircle, Content: Questions },
  { id: 'rewards', title: 'Rewards', icon: Gift, Content: Rewards },
  { id: 'redemptions', title: 'Redemptions', icon: Inbox, Content: Redemptions },
  { id: 'report', title: 'Programme report', icon: ChartColumn, Content: Report },
  { id: 'settings', title: 'Name and points', icon: Settings, Content: Organisation },
];
