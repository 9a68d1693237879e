// What a bar or a ring tells a screen reader about a percentage.
export const clampPercent = (percent) => Math.min(100, Math.max(0, percent || 0));

export const progressRole = (label, percent) => ({
  accessible: true,
  role: 'progressbar',
  'aria-label': label,
  'aria-valuemin': 0,
  'aria-valuemax': 100,
  'aria-valuenow': Math.floor(clampPercent(percent)),
});
