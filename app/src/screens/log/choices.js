// What the picker offers, and where each choice leads.
import { ACTIVITY_TYPES, activityType, CATEGORIES } from '@wellbeing/rules/catalogue';

const OWN_SCREENS = {
  breathing: 'Breathing',
  focus: 'Focus',
  'daily-question': 'Question',
  journal: 'JournalEntry',
};

// For someone with little history, so that the first log is as quick as a repeat.
export const POPULAR_TYPES = ['walking', 'running', 'cycling', 'gym', 'yoga', 'wheelchair'].map(activityType);

const shelf = (category, belongs) => ({ ...category, types: ACTIVITY_TYPES.filter(belongs) });

// Adapted types sit in their own sports' categories, and are also gathered here.
export const SHELVES = [
  ...CATEGORIES.filter(({ pillar }) => pillar === 'body').map((category) =>
    shelf(category, (type) => type.category === category.id),
  ),
  shelf(
    { id: 'adapted', name: 'Adapted & seated', icon: 'person-wheelchair-mobility' },
    (type) => type.adapted,
  ),
];

export function openType(navigation, typeId) {
  if (OWN_SCREENS[typeId]) navigation.navigate(OWN_SCREENS[typeId]);
  else navigation.navigate('LogForm', { typeId });
}

// The latest activity of each Body type, as something to log again. A measured distance won't be the same twice.
export function repeatsOf(activities, count) {
  const isLatestOfType = (activity) =>
    activities.find(({ typeId }) => typeId === activity.typeId) === activity;
  return activities
    .filter((activity) => activity.pillar === 'body' && isLatestOfType(activity))
    .slice(0, count)
    .map(({ typeId, durationSec, distanceM, source }) => ({
      typeId,
      durationSec: Math.max(1, Math.floor(durationSec / 60)) * 60,
      ...(source === 'manual' && distanceM && { distanceM }),
    }));
}
