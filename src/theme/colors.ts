export const colors = {
  /** 3.6:1 on white: for icons, borders and chart lines, never for text. */
  accent: '#E65C00',
  primary: '#BF4C00',
  /** Text on `primaryTint`, where `primary` is below 4.5:1. */
  primaryDark: '#A34100',
  primaryTint: '#FFF0E6',
  onPrimary: '#FFFFFF',
  background: '#F8F9FA',
  surface: '#FFFFFF',
  input: '#FAFAFA',
  text: '#1A1A1A',
  textSecondary: '#666666',
  divider: '#F0F0F0',
  border: '#E0E0E0',
  /** 3:1 on white: the outline of an unselected control. */
  controlOutline: '#8F8F8F',
  success: '#2E7D32',
  successTint: '#E8F5E9',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#C62828',
  dangerTint: '#FFEBEE',
  backdrop: 'rgba(0, 0, 0, 0.5)',
  transparent: 'transparent',
} as const;

export type ColorName = keyof typeof colors;

export type Tone = 'neutral' | 'primary' | 'success' | 'warning' | 'danger';

/** Each pair has a contrast ratio of at least 4.5:1. */
export const tones: Record<
  Tone,
  { foreground: ColorName; background: ColorName }
> = {
  neutral: { foreground: 'textSecondary', background: 'divider' },
  primary: { foreground: 'primaryDark', background: 'primaryTint' },
  success: { foreground: 'success', background: 'successTint' },
  warning: { foreground: 'warning', background: 'warningTint' },
  danger: { foreground: 'danger', background: 'dangerTint' },
};
