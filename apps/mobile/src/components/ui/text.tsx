import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { type ColorToken, useThemeColors } from '@/theme';

// Large text scales less than body text, as in Android's non-linear font scaling.
const VARIANTS = {
  amount: { className: 'text-amount font-bold', maxFontScale: 1.2 },
  display: { className: 'text-display font-bold', maxFontScale: 1.2 },
  headline: { className: 'text-headline font-bold', maxFontScale: 1.4 },
  title: { className: 'text-title font-bold', maxFontScale: 1.55 },
  subtitle: { className: 'text-subtitle font-semibold', maxFontScale: 1.8 },
  body: { className: 'text-body', maxFontScale: 2 },
  bodyStrong: { className: 'text-body font-semibold', maxFontScale: 2 },
  caption: { className: 'text-caption', maxFontScale: 2 },
  label: { className: 'text-caption font-semibold', maxFontScale: 2 },
};

export type TextVariant = keyof typeof VARIANTS;

// Tamil letters are much wider than the other scripts', so a Tamil heading is set one step smaller.
const TAMIL_LETTER = /[\u0B85-\u0BB9]/;
const TAMIL_HEADING_VARIANTS: Partial<Record<TextVariant, TextVariant>> = {
  display: 'headline',
  title: 'subtitle',
};

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

function selectVariant(variant: TextVariant, { role, children }: NativeTextProps): TextVariant {
  const isTamilHeading = role === 'heading' && typeof children === 'string' && TAMIL_LETTER.test(children);
  return isTamilHeading ? (TAMIL_HEADING_VARIANTS[variant] ?? variant) : variant;
}

export function Text({
  variant = 'body',
  color = 'text',
  className = '',
  style,
  ...textProps
}: TextProps): ReactNode {
  const colors = useThemeColors();
  const appearance = VARIANTS[selectVariant(variant, textProps)];
  return (
    <NativeText
      className={`${appearance.className} ${className}`}
      maxFontSizeMultiplier={appearance.maxFontScale}
      style={[{ color: colors[color] }, style]}
      {...textProps}
    />
  );
}
