/** Every colour, radius and typeface of the app. Paper's theme and Tailwind both read this file. */
export const palette = {
  sky: '#0EA5E9',
  'on-sky': '#001F42',
  action: '#026AA2',
  navy: '#263F69',
  page: '#F2F4F7',
  white: '#FFFFFF',
  divider: '#E0E0E0',
  ink: '#101828',
  heading: '#344054',
  muted: '#667085',
  pill: '#B9E6FE',
  tint: '#E0F2FE',
  neutral: '#344054',
  'neutral-soft': '#EAECF0',
  success: '#067647',
  'success-soft': '#DCFAE6',
  warning: '#93370D',
  'warning-soft': '#FEF0C7',
  danger: '#B42318',
  'danger-soft': '#FEE4E2',
  amber: '#F59E0B',
  night: '#111827',
  scrim: 'rgba(12, 17, 29, 0.72)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof palette;

export const radii = { badge: 6, card: 12, field: 16, pill: 28, sheet: 30 } as const;

/** Android picks a bundled font by family alone, so each weight is a family. */
export const typefaces = {
  regular: 'DMSans_400Regular',
  medium: 'DMSans_500Medium',
  bold: 'DMSans_700Bold',
  // DM Sans has no tabular digits, so figures are set in a close relative that does.
  figure: 'Figtree_700Bold',
} as const;

export const sizes = { target: 48, field: 56, column: 560 } as const;

/** How far titles and large figures follow the user's text size. */
export const largeTextGrowth = 1.5;
/** At this size a record's type still fits between Back and three actions. */
export const barTitleGrowth = 1.3;

export const shadows = {
  card: '0 1px 2px rgba(16, 24, 40, 0.06)',
  raised: '0 4px 12px rgba(16, 24, 40, 0.18)',
} as const;

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export const tones: Record<Tone, { text: ColorName; ground: ColorName }> = {
  neutral: { text: 'neutral', ground: 'neutral-soft' },
  info: { text: 'navy', ground: 'tint' },
  success: { text: 'success', ground: 'success-soft' },
  warning: { text: 'warning', ground: 'warning-soft' },
  danger: { text: 'danger', ground: 'danger-soft' },
};
