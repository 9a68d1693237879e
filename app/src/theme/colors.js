// Every colour. Text colours reach a contrast of 4.5 on the grounds that they are meant for.
export const colors = {
  brand: '#166CB5',
  action: '#0369A1',
  immersive: '#1E5F8A',
  page: '#F5F7FA',
  card: '#FFFFFF',
  field: '#F9FAFB',
  track: '#E8EEF2',
  hairline: '#EEF0F3',
  border: '#E5E7EB',
  fieldBorder: '#858D9A',
  disabled: '#D1D5DB',
  heading: '#111827',
  text: '#1F2937',
  label: '#374151',
  secondary: '#4B5563',
  // Only on white or the page; on a tint use `secondary`.
  hint: '#667085',
  white: '#FFFFFF',
  danger: '#B91C1C',
  success: '#047857',
  star: '#FBBF24',
  starLine: '#60A5FA',
  starFill: '#BAE6FD',
  whiteFaint: 'rgba(255, 255, 255, 0.1)',
  whiteVeil: 'rgba(255, 255, 255, 0.2)',
  whiteLine: 'rgba(255, 255, 255, 0.5)',
  darkVeil: 'rgba(8, 47, 73, 0.25)',
  scrim: 'rgba(15, 23, 42, 0.55)',
  blackout: 'rgba(0, 0, 0, 0.85)',
};

export const gradients = {
  brand: ['#166CB5', '#0B7BB8'],
  // Too light to carry text.
  bright: ['#166CB5', '#31C6FE'],
  // Carries text in its first two thirds only.
  header: ['#145DA6', '#0B7BB8', '#17A0DE'],
  wash: ['#F0F9FF', '#E0F2FE'],
  gold: ['#FFD700', '#FDB931'],
  hero: ['#6D3FD1', '#2F66D6', '#0B7BB8'],
};

// `ink` is text on white or on `tint`; white text may lie on `fill`; `bright` is for bars and emblems.
export const tones = {
  brand: { ink: colors.brand, tint: '#EFF6FF', fill: gradients.brand, bright: gradients.bright },
  body: { ink: '#C2410C', tint: '#FFF4ED', fill: ['#C94A08', '#D0402B'], bright: ['#FF8C42', '#FF6B6B'] },
  mind: { ink: '#2563EB', tint: '#E8F4FD', fill: ['#2563EB', '#0B7BB8'], bright: ['#3B82F6', '#38BDF8'] },
  spirit: { ink: '#9333EA', tint: '#F5F0FF', fill: ['#7C3AED', '#9333EA'], bright: ['#8B5CF6', '#C084FC'] },
  success: {
    ink: colors.success,
    tint: '#ECFDF5',
    fill: ['#047857', '#0F766E'],
    bright: ['#10B981', '#34D399'],
  },
  warning: {
    ink: '#92400E',
    tint: '#FEF3C7',
    fill: ['#92400E', '#B45309'],
    bright: ['#F59E0B', colors.star],
  },
  danger: {
    ink: colors.danger,
    tint: '#FEF2F2',
    fill: ['#B91C1C', '#BE123C'],
    bright: ['#EF4444', '#F87171'],
  },
  neutral: {
    ink: colors.secondary,
    tint: '#F0F4F8',
    fill: ['#374151', '#4B5563'],
    bright: ['#6B7280', '#9CA3AF'],
  },
};
