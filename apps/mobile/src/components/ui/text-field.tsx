import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { useThemeColors } from '@/theme';
import { FieldError } from './field-error';
import { Text } from './text';

// At this scale a prefix and a ten-digit number still fit a 320 dp screen.
const MAX_FONT_SCALE = 1.6;

export interface TextFieldProps extends Omit<TextInputProps, 'className' | 'style'> {
  label: string;
  /** Leaves `label` to screen readers, for a search field whose placeholder says the same. */
  hideLabel?: boolean;
  /** For an amount that is the form's only field. */
  emphasized?: boolean;
  prefix?: string;
  leading?: ReactNode;
  trailing?: ReactNode;
  hint?: string;
  error?: string | null;
  counter?: { length: number; maxLength: number };
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel = false,
  emphasized = false,
  prefix,
  leading,
  trailing,
  hint,
  error,
  counter,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderClassName = isFocused ? 'border-primary' : 'border-border';
  const isReadOnly = inputProps.readOnly === true || inputProps.editable === false;

  return (
    <View className="gap-1.5">
      {!hideLabel && (
        <Text aria-hidden variant="label" color="textMuted">
          {label}
        </Text>
      )}
      <View
        className={`flex-row items-center rounded-control border-[1.5px] bg-surface-muted ${error ? 'border-error' : validBorderClassName}`}
      >
        {leading && <View className="pl-3.5">{leading}</View>}
        {prefix !== undefined && (
          <View className="border-r border-disabled px-3.5">
            <Text variant={emphasized ? 'title' : 'subtitle'} maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {prefix}
            </Text>
          </View>
        )}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          className={`min-w-0 flex-1 px-3.5 py-3 ${emphasized ? 'text-[22px] font-bold' : 'text-input'} ${inputProps.multiline ? 'min-h-24' : 'min-h-[53px]'} ${isReadOnly ? 'text-text-muted' : 'text-text'}`}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      <FieldFooter hint={hint} error={error} counter={counter} />
    </View>
  );
}

function FieldFooter({
  hint,
  error,
  counter,
}: Pick<TextFieldProps, 'hint' | 'error' | 'counter'>): ReactNode {
  if (!hint && !error && !counter) return null;
  return (
    <View className="flex-row gap-3">
      <View className="flex-1">
        {error ? (
          <FieldError message={error} />
        ) : (
          <Text variant="caption" color="textMuted">
            {hint}
          </Text>
        )}
      </View>
      {counter && (
        <Text variant="caption" color={counter.length > counter.maxLength ? 'error' : 'textMuted'}>
          {`${counter.length}/${counter.maxLength}`}
        </Text>
      )}
    </View>
  );
}
