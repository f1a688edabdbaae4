export const BLACK = '#000000';
export const WHITE = '#FFFFFF';

export const lightColors = {
  background: '#F7F8FA',
  surface: '#FFFFFF',
  inset: '#EFF1F4',
  raised: '#FFFFFF',
  accent: '#4F46E5',
  onAccent: '#FFFFFF',
  accentTint: '#EEF2FF',
  text: '#17181C',
  textSecondary: '#636A78',
  /** Decoration only: its contrast is too low for text. */
  muted: '#B3B9C4',
  outline: '#E5E7EB',
  error: '#C92A35',
  errorTint: '#FFF0F0',
  bubble: '#FFE872',
  /** Text on the message bubble and on a weekday fill. */
  onFill: '#17181C',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  shadow: 'rgba(15, 17, 21, 0.16)',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  background: '#0F1115',
  surface: '#171A21',
  inset: '#232833',
  raised: '#373E4D',
  accent: '#818CF8',
  onAccent: '#0F1115',
  accentTint: '#1E2342',
  text: '#F5F7FA',
  textSecondary: '#9CA3AF',
  muted: '#596171',
  outline: '#292E38',
  error: '#FF9B9B',
  errorTint: '#33212A',
  bubble: '#FFE872',
  onFill: '#17181C',
  backdrop: 'rgba(0, 0, 0, 0.6)',
  shadow: 'rgba(0, 0, 0, 0.5)',
};

/** Indexed by weekday, from Sunday. */
export const WEEKDAY_HUES = [
  { fill: '#FF6B6B', lightText: '#C92A35', darkText: '#FF9B9B' },
  { fill: '#FF9A3D', lightText: '#A84B06', darkText: '#FFB570' },
  { fill: '#FFC91F', lightText: '#8A6400', darkText: '#FFD957' },
  { fill: '#2FC87A', lightText: '#0B7A45', darkText: '#63DDA0' },
  { fill: '#42A5FF', lightText: '#1266C4', darkText: '#7CC0FF' },
  { fill: '#7678FA', lightText: '#4547CF', darkText: '#A5A7FF' },
  { fill: '#C774F2', lightText: '#8E33C4', darkText: '#DBA3F8' },
] as const;

/** Indexes into WEEKDAY_HUES, for tiles and badges that belong to no weekday. */
export const HUES = {
  red: 0,
  orange: 1,
  yellow: 2,
  green: 3,
  blue: 4,
  indigo: 5,
  violet: 6,
} as const;
