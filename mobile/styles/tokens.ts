export type Tone = 'brand' | 'info' | 'warning' | 'success' | 'neutral';

/** The same in light and dark. */
export const fixed = {
  crimson: '#D11149',
  crimsonDark: '#A60D3A',
  teal: '#2E86AB',
  night: '#001514',
  wine: '#3D0A1C',
  white: '#FFFFFF',
  veil: 'rgba(0, 0, 0, 0.55)',
  shade: 'rgba(0, 0, 0, 0.85)',
  clear: 'rgba(0, 0, 0, 0)',
  frost: 'rgba(255, 255, 255, 0.14)',
};

export const light = {
  page: '#FCFCFC',
  card: '#FFFFFF',
  panel: '#F8F8F1',
  rule: '#D1D1D1',
  fieldBorder: '#8A8A8A',
  text: '#001514',
  secondary: '#4A4A4A',
  hint: '#6B6B6B',
  accent: fixed.crimson,
  brand: fixed.crimsonDark,
  info: '#1A6F92',
  warning: '#9A5200',
  success: '#27702B',
  neutral: '#4A4A4A',
  white: fixed.white,
  tints: {
    brand: '#FADADA',
    info: '#E3F1F7',
    warning: '#FFF0DF',
    success: '#E6F4E7',
    neutral: '#EBEBE8',
  } satisfies Record<Tone, string>,
};

export type Palette = typeof light;
export type Ink = Exclude<keyof Palette, 'tints'>;

export const dark: Palette = {
  page: fixed.night,
  card: '#0F2423',
  panel: '#142B2A',
  rule: '#2E4543',
  fieldBorder: '#7C8F8D',
  text: '#F4F6F5',
  secondary: '#C2CCCB',
  hint: '#9FADAC',
  accent: '#FF6B93',
  brand: '#FF8FAB',
  info: '#7BBFD9',
  warning: '#FFA552',
  success: '#81C784',
  neutral: '#C2CCCB',
  white: fixed.white,
  tints: {
    brand: '#4A1322',
    info: '#0F3444',
    warning: '#42280A',
    success: '#14351A',
    neutral: '#243A39',
  },
};

export const space = { xs: 5, sm: 10, md: 15, lg: 20, xl: 30 };
export const radius = { card: 8, panel: 12, pill: 20 };
export const TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 52;
export const HEADER_HEIGHT = 56;
export const SHADOW = '0 2px 4px rgba(0, 0, 0, 0.1)';
export const RAISED_SHADOW = '0 6px 18px rgba(0, 0, 0, 0.25)';

export const typeScale = {
  wordmark: {
    fontSize: 36,
    lineHeight: 42,
    fontWeight: '700',
    letterSpacing: 1,
  },
  title: { fontSize: 24, lineHeight: 30, fontWeight: '700' },
  section: { fontSize: 18, lineHeight: 24, fontWeight: '600' },
  strong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  meta: { fontSize: 14, lineHeight: 20 },
  tag: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
} as const;
