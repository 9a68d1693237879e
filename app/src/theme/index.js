// The theme: colours, type, spacing, shapes and shadows.
export { colors, gradients, tones } from './colors';
export { typography } from './typography';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radius = { bar: 4, notice: 8, field: 12, card: 16, large: 20, tile: 24, hero: 32, pill: 999 };

export const sizes = {
  target: 44,
  control: 50,
  icon: 20,
  header: 64,
  column: 560,
  wideColumn: 1120,
  form: 460,
  dialog: 420,
};

export const shadows = {
  card: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.05)' },
  raised: { boxShadow: '0 2px 8px rgba(0, 0, 0, 0.1)' },
  header: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.15)' },
  tabBar: { boxShadow: '0 -4px 12px rgba(0, 0, 0, 0.06)' },
  button: { boxShadow: '0 4px 8px rgba(22, 108, 181, 0.3)' },
  dialog: { boxShadow: '0 16px 32px rgba(0, 0, 0, 0.25)' },
};

export const layout = {
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  wrap: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  grow: { flex: 1, minWidth: 0 },
  cover: { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 },
  centred: { alignItems: 'center', justifyContent: 'center' },
  column: { width: '100%', maxWidth: sizes.column, alignSelf: 'center' },
  page: { padding: space.xl, paddingBottom: space.xxxl },
};
