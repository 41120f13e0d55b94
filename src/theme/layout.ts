import type { ViewStyle } from 'react-native';

export const spacing = {
  xs: 4,
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
} as const;

export const radii = {
  sm: 8,
  md: 12,
  lg: 16,
  xl: 20,
  xxl: 24,
  pill: 30,
} as const;

export const sizes = {
  gutter: 16,
  touchTarget: 48,
  primaryTouchTarget: 56,
  inputHeight: 52,
  maxContentWidth: 640,
} as const;

export const shadows = {
  card: { boxShadow: '0 2px 4px rgba(0, 0, 0, 0.05)' },
  raised: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.1)' },
  primary: { boxShadow: '0 4px 8px rgba(230, 92, 0, 0.3)' },
} satisfies Record<string, ViewStyle>;

/** A centred column that stops growing on a tablet. */
export const contentColumn = {
  width: '100%',
  maxWidth: sizes.maxContentWidth,
  alignSelf: 'center',
} satisfies ViewStyle;

export const listRow = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: spacing.md,
  minHeight: sizes.primaryTouchTarget,
  paddingVertical: spacing.md,
} satisfies ViewStyle;

export const opacities = { pressed: 0.75, disabled: 0.6 } as const;

/** Reanimated skips its animations when the system asks for reduced motion. */
export const ANIMATION_DURATION_MS = 250;
