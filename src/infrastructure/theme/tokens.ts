import type { TextStyle } from 'react-native';

const light = {
  primary: '#1C2A4E',
  onPrimary: '#FFFFFF',
  primaryTint: '#E9EDF5',
  accent: '#4DABF7',
  accentTint: '#E3F2FD',
  background: '#F8F9FA',
  card: '#FFFFFF',
  input: '#F0F0F0',
  text: '#333333',
  muted: '#666666',
  divider: '#E0E0E0',
  inputBorder: '#858585',
  danger: '#C62828',
  dangerTint: '#FDECEC',
  warning: '#9A5B00',
  warningTint: '#FFF4E0',
  success: '#1B7332',
  successTint: '#E6F4EA',
  blue: '#1565C0',
  blueTint: '#E3F2FD',
  teal: '#00695C',
  tealTint: '#E0F2F1',
  green: '#256B29',
  greenTint: '#E8F5E9',
  orange: '#A84300',
  orangeTint: '#FFF0E0',
  brown: '#6D4C41',
  brownTint: '#F1EAE6',
  pink: '#AD1457',
  pinkTint: '#FCE4EC',
  purple: '#6A1B9A',
  purpleTint: '#F3E5F5',
  scrim: 'rgba(0, 0, 0, 0.5)',
  // The camera, the viewer and the reading step are dark in both themes, and paper is white in both.
  stage: '#000000',
  stageScrim: 'rgba(0, 0, 0, 0.72)',
  onStage: '#FFFFFF',
  paper: '#FFFFFF',
  highlight: 'rgba(77, 171, 247, 0.25)',
};

export type Palette = typeof light;
export type ColorName = keyof Palette;

const dark: Palette = {
  ...light,
  primary: '#4DABF7',
  onPrimary: '#121212',
  primaryTint: '#1F2E3D',
  accentTint: '#1F2E3D',
  background: '#121212',
  card: '#1E1E1E',
  input: '#2C2C2E',
  text: '#F0F0F0',
  muted: '#AAAAAA',
  divider: '#333333',
  inputBorder: '#777777',
  danger: '#FF6B60',
  dangerTint: '#38201F',
  warning: '#FF9F0A',
  warningTint: '#382A14',
  success: '#32D74B',
  successTint: '#17301C',
  blue: '#64B5F6',
  blueTint: '#1B2C3D',
  teal: '#4DD0C0',
  tealTint: '#15312E',
  green: '#81C784',
  greenTint: '#1D3020',
  orange: '#FFB74D',
  orangeTint: '#3A2B15',
  brown: '#D7B8A8',
  brownTint: '#342A26',
  pink: '#F48FB1',
  pinkTint: '#3A212B',
  purple: '#CE93D8',
  purpleTint: '#32223A',
};

export const palettes = { light, dark };

/** The meanings that pills, notices and tiles can carry, as text colour and ground. */
export const tones = {
  neutral: { color: 'muted', ground: 'input' },
  info: { color: 'primary', ground: 'accentTint' },
  success: { color: 'success', ground: 'successTint' },
  warning: { color: 'warning', ground: 'warningTint' },
  danger: { color: 'danger', ground: 'dangerTint' },
} as const satisfies Record<string, { color: ColorName; ground: ColorName }>;

export type Tone = keyof typeof tones;

/** Colours that tell things apart and mean nothing. Each has a tint. */
export const HUES = ['blue', 'teal', 'green', 'orange', 'brown', 'pink', 'purple'] as const;

export type Hue = (typeof HUES)[number];

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { small: 8, control: 12, card: 16, chip: 20, sheet: 20 } as const;

export const size = {
  touch: 44,
  contentWidth: 720,
  /** How far the raised + stands above the tab bar, plus air. Lists on a tab end this far from their edge. */
  tabBarOverhang: 48,
} as const;

export const shadow = {
  card: '0 2px 8px rgba(0, 0, 0, 0.06)',
  raised: '0 6px 14px rgba(28, 42, 78, 0.35)',
} as const;

export const typeScale = {
  title: { fontFamily: 'Outfit_700Bold', fontSize: 32, lineHeight: 40 },
  amount: { fontFamily: 'Outfit_700Bold', fontSize: 28, lineHeight: 36 },
  section: { fontFamily: 'Outfit_600SemiBold', fontSize: 20, lineHeight: 28 },
  strong: { fontFamily: 'Outfit_600SemiBold', fontSize: 16, lineHeight: 24 },
  body: { fontFamily: 'Outfit_400Regular', fontSize: 16, lineHeight: 24 },
  label: { fontFamily: 'Outfit_600SemiBold', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Outfit_400Regular', fontSize: 14, lineHeight: 20 },
  small: { fontFamily: 'Outfit_500Medium', fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: 'Outfit_600SemiBold',
    fontSize: 13,
    lineHeight: 18,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
} as const satisfies Record<string, TextStyle>;

export type TypeVariant = keyof typeof typeScale;
