import type { TextStyle } from 'react-native';

const palette = {
  ink: '#0D0D0D',
  coal: '#101214',
  soot: '#121212',
  navy: '#0F151D',
  navyLit: '#15202A',
  steel: '#2A2F36',
  midnight: '#1E2430',
  slate: '#7C8897',
  ash: '#9BA0A6',
  silver: '#B9C0C7',
  white: '#EAEAEA',
  snow: '#FFFFFF',
  cyan: '#00E6FF',
  blue: '#0A84FF',
  gold: '#FFD700',
  amber: '#B8860B',
  orange: '#FF9F1C',
  green: '#39FF14',
  coral: '#FF6B6B',
  red: '#FF3B30',
} as const;

/** A palette colour at some opacity. */
export function wash(colour: string, opacity: number): string {
  const alpha = Math.round(opacity * 255).toString(16);
  return `${colour}${alpha.padStart(2, '0')}`;
}

/** Cyan is available, gold earned, green right, coral wrong, grey locked. */
export const colour = {
  page: palette.ink,
  card: palette.coal,
  row: palette.soot,
  control: palette.navy,
  controlHeld: palette.navyLit,
  outline: palette.steel,
  hairline: palette.midnight,
  scrim: wash(palette.ink, 0.86),
  text: palette.white,
  second: palette.silver,
  quiet: palette.ash,
  disabled: palette.slate,
  accent: palette.cyan,
  accentOutline: wash(palette.cyan, 0.55),
  accentWash: wash(palette.cyan, 0.12),
  accentDeep: palette.blue,
  earned: palette.gold,
  earnedDeep: palette.amber,
  lamp: palette.snow,
  flame: palette.orange,
  right: palette.green,
  wrong: palette.coral,
  destructive: palette.red,
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radius = {
  mark: 8,
  toggle: 12,
  control: 16,
  key: 18,
  card: 20,
  row: 24,
  pill: 999,
} as const;

export const size = {
  outline: 2,
  /** The least that can be tapped. */
  touch: 44,
  /** On a tablet, the content keeps to a column this wide. */
  column: 560,
} as const;

/** Values for `boxShadow`. */
export const glow = {
  header: `0 0 18px ${wash(palette.cyan, 0.6)}`,
  control: `0 0 10px ${wash(palette.cyan, 0.5)}`,
  node: `0 0 10px 3px ${wash(palette.cyan, 0.6)}`,
} as const;

export const PRESSED_OPACITY = 0.7;
export const DISABLED_OPACITY = 0.45;

export const type = {
  letter: { fontSize: 104, fontWeight: '900' },
  score: { fontSize: 48, fontWeight: '900' },
  display: { fontSize: 30, fontWeight: '800' },
  mode: { fontSize: 22, fontWeight: '900', letterSpacing: 1 },
  title: { fontSize: 24, fontWeight: '800' },
  heading: { fontSize: 18, fontWeight: '800' },
  counter: { fontSize: 16, fontWeight: '700' },
  body: { fontSize: 16, fontWeight: '500' },
  rowTitle: { fontSize: 14, fontWeight: '700' },
  detail: { fontSize: 14, fontWeight: '400' },
  caption: { fontSize: 12, fontWeight: '700', letterSpacing: 0.6 },
  tag: { fontSize: 11, fontWeight: '600' },
} as const satisfies Record<string, TextStyle>;

/** For SVG text, which does not inherit the system font in a browser. */
export const WEB_FONT =
  '-apple-system, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';
