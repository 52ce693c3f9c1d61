import type { ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './button';
import { KeyboardSafeView } from './keyboard-safe-view';
import { Sheet } from './sheet';
import { Text } from './text';

interface DialogProps {
  visible: boolean;
  title: string;
  /** The text of the dismiss button, which the dialog adds under `footer`. */
  closeLabel: string;
  /** Also called for the backdrop, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  /** Pass false for a form, so that a tap meant to hide the keyboard discards no typed text. */
  closeOnBackdropPress?: boolean;
  footer?: ReactNode;
  children?: ReactNode;
}

export function Dialog({
  visible,
  title,
  closeLabel,
  onClose,
  closeOnBackdropPress = true,
  footer,
  children,
}: DialogProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const buttons = (
    <>
      {footer}
      <Button variant="outline" size="compact" label={closeLabel} onPress={onClose} />
    </>
  );
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      visible={visible}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={() => onClose()}
    >
      <View className="flex-1 bg-backdrop" onAccessibilityEscape={onClose}>
        <KeyboardSafeView>
          <Pressable
            aria-hidden
            tabIndex={-1}
            disabled={!closeOnBackdropPress}
            onPress={() => onClose()}
            className="grow"
            style={{ minHeight: insets.top + 8 }}
          />
          <Sheet maxHeight="100%" footer={buttons}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            {children}
          </Sheet>
        </KeyboardSafeView>
      </View>
    </Modal>
  );
}
