// What health sync does with a person's data, as told before the system's prompt and on the privacy page.
import { LIMITS } from '@wellbeing/rules/limits';
import { Check, EyeOff, Lock, Repeat, Trash2, Trophy, Users, X } from '../../components/icons';
import { SYNC_DAYS } from '../../services/health/syncWindow';

export const WHAT_IS_READ = [
  {
    icon: Check,
    title: 'Type, time, distance and app',
    text: `From up to ${SYNC_DAYS} days of workouts, and new ones each time you open Trefoil.`,
  },
  {
    icon: X,
    title: 'Nothing else',
    text: 'No heart rate, sleep or weight. Titles, notes and routes stay on your phone, and nothing is written back.',
  },
  {
    icon: Repeat,
    title: 'Each workout counts once',
    text: 'Even when your watch and another app both recorded it.',
  },
];

export const WHO_SEES_IT = [
  {
    icon: Lock,
    title: 'Only you see your workouts',
    text: 'Managers and admins cannot open them or see what kind they were.',
  },
  {
    icon: Trophy,
    title: 'Challenges show your progress',
    text: 'If you join one, the others see your percentage and active days, unless you join privately.',
  },
  {
    icon: Users,
    title: 'Your employer sees totals',
    text: `Workouts add to the company goal, and to figures for teams of ${LIMITS.smallestGroup} or more.`,
  },
];

export const YOUR_CHOICES = [
  {
    icon: EyeOff,
    title: 'Stop at any time',
    text: "Turn sync off in Settings, or take back access in your phone's health settings. What was imported stays.",
  },
  {
    icon: Trash2,
    title: 'Delete any workout',
    text: 'Delete it in History. Its record is kept out of sight, so that a later sync does not bring it back.',
  },
];
