import { normaliseDigits, SIGN_IN_CODE_LENGTH } from '@tipahiya/shared';
import { useLayoutEffect, useRef, type ReactNode } from 'react';
import { OtpInput, type OtpInputRef } from 'react-native-otp-entry';
import { useThemeColors } from '@/theme';

interface CodeInputProps {
  label: string;
  code: string;
  hasError: boolean;
  disabled: boolean;
  onChange: (code: string) => void;
}

export function CodeInput({ label, code, hasError, disabled, onChange }: CodeInputProps): ReactNode {
  const colors = useThemeColors();
  const inputRef = useRef<OtpInputRef>(null);

  // OtpInput has no `value` prop for its boxes.
  useLayoutEffect(() => inputRef.current?.setValue(code), [code, disabled]);

  // OtpInput's own handler would discard a pasted "123 456" and digits of an Indian script.
  function handleChangeText(text: string): void {
    onChange(normaliseDigits(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH));
  }

  return (
    <OtpInput
      ref={inputRef}
      numberOfDigits={SIGN_IN_CODE_LENGTH}
      disabled={disabled}
      hideStick
      focusColor={hasError ? colors.error : colors.primary}
      textInputProps={{
        'aria-label': label,
        value: code,
        maxLength: undefined,
        onChangeText: handleChangeText,
      }}
      textProps={{ maxFontSizeMultiplier: 1.3 }}
      theme={{
        containerStyle: { gap: 8 },
        pinCodeContainerStyle: {
          width: 48,
          flexShrink: 1,
          borderRadius: 14,
          borderWidth: 1.5,
          borderColor: hasError ? colors.error : colors.disabled,
          backgroundColor: colors.surfaceMuted,
        },
        focusedPinCodeContainerStyle: { borderWidth: 2.5 },
        disabledPinCodeContainerStyle: { opacity: 0.5 },
        pinCodeTextStyle: { color: colors.text, fontSize: 26, fontWeight: '700' },
      }}
    />
  );
}
