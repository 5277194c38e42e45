import {Platform} from 'react-native';

export const lightColors = {
  page: '#F8FAFC',
  card: '#FFFFFF',
  line: '#E2E8F0',
  text: '#0F172A',
  muted: '#556274',
  mutedTint: '#F1F5F9',
  fieldEdge: '#8492A6',
  primary: '#152D5E',
  onPrimary: '#FFFFFF',
  info: '#1D4ED8',
  infoTint: '#EFF6FF',
  success: '#15803D',
  successTint: '#ECFDF5',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEF2F2',
  brand: '#152D5E',
  onBrand: '#FFFFFF',
  onBrandMuted: '#CBD5E1',
  viewfinder: '#334155',
  scrim: '#020617A6',
};

export type Colors = typeof lightColors;
export type ColorName = keyof Colors;

export const darkColors: Colors = {
  ...lightColors,
  page: '#0B1320',
  card: '#1A2438',
  line: '#2E3B52',
  text: '#F8FAFC',
  muted: '#94A3B8',
  mutedTint: '#243047',
  primary: '#93C5FD',
  onPrimary: '#0B1320',
  info: '#93C5FD',
  infoTint: '#172B4D',
  success: '#6EE7B7',
  successTint: '#0F3029',
  warning: '#FCD34D',
  warningTint: '#3A2A0C',
  danger: '#FCA5A5',
  dangerTint: '#3F1D22',
};

/** A colour that comes with a tint to stand on. */
export type Tone = 'info' | 'success' | 'warning' | 'danger' | 'muted';

export const space = {margin: 16, gap: 12, small: 8, tiny: 4};
export const radius = {card: 16, control: 12, pill: 999};
export const minHeight = {control: 52, touch: 48};

// iOS has no family named monospace.
export const monospace = Platform.select({ios: 'Menlo', default: 'monospace'});
