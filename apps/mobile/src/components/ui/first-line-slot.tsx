import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text, type TextVariant } from './text';

const ZERO_WIDTH_SPACE = '\u200B';

/** Centres a symbol on the first line of the adjacent `variant` text. Its own empty line follows the font scale. */
export function FirstLineSlot({
  variant,
  children,
}: {
  variant: TextVariant;
  children: ReactNode;
}): ReactNode {
  return (
    <View aria-hidden className="flex-row items-center self-start">
      <Text variant={variant}>{ZERO_WIDTH_SPACE}</Text>
      {children}
    </View>
  );
}
