import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * Fills the window and shrinks above the keyboard. Android needs `padding` as iOS does, because an
 * edge-to-edge window is not resized. The offset lets the keyboard cover the children's bottom inset.
 */
export function KeyboardSafeView({ children }: PropsWithChildren): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
