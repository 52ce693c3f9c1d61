import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { IconButton, RoutePointSymbol, TextField, type RoutePointKind } from '@/components/ui';
import type { LabelledRoute } from '@/hooks/use-route-draft';

// Android otherwise scrolls a long text to its end, which hides the name.
const START_OF_TEXT = { start: 0, end: 0 };

interface RouteFieldProps {
  route: LabelledRoute;
  activeKind: RoutePointKind;
  /** The text of the active field. The other field shows its address. */
  queryText: string;
  onActivate: (kind: RoutePointKind) => void;
  onChangeQueryText: (text: string) => void;
}

function RouteField({
  kind,
  route,
  activeKind,
  queryText,
  onActivate,
  onChangeQueryText,
}: RouteFieldProps & { kind: RoutePointKind }): ReactNode {
  const { t } = useTranslation();
  const inputRef = useRef<TextInput>(null);
  const isActive = kind === activeKind;
  const addressText = route[kind]?.displayText;

  useEffect(() => {
    if (isActive) inputRef.current?.focus();
  }, [isActive]);

  return (
    <TextField
      ref={inputRef}
      hideLabel
      label={t(`common.${kind}`)}
      value={isActive ? queryText : (addressText ?? '')}
      placeholder={addressText ?? t(`rider.addressSearch.placeholders.${kind}`)}
      selection={isActive ? undefined : START_OF_TEXT}
      numberOfLines={1}
      autoFocus={isActive}
      autoCorrect={false}
      autoComplete="off"
      returnKeyType="search"
      onFocus={() => onActivate(kind)}
      onChangeText={(text) => {
        onActivate(kind);
        onChangeQueryText(text);
      }}
      trailing={
        isActive &&
        queryText !== '' && (
          <IconButton
            icon="close-circle"
            label={t('rider.addressSearch.clear')}
            onPress={() => onChangeQueryText('')}
          />
        )
      }
    />
  );
}

export function RouteFields({ onSwap, ...fieldProps }: RouteFieldProps & { onSwap: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="-mr-4 flex-row items-center">
      <View className="mr-3 items-center gap-1 self-stretch py-[22px]">
        <RoutePointSymbol kind="pickup" />
        <View className="w-0.5 flex-1 bg-disabled" />
        <RoutePointSymbol kind="drop" />
      </View>
      <View className="flex-1 gap-2">
        <RouteField kind="pickup" {...fieldProps} />
        <RouteField kind="drop" {...fieldProps} />
      </View>
      <IconButton
        icon="swap-vertical"
        color="primary"
        label={t('rider.addressSearch.swap')}
        onPress={onSwap}
      />
    </View>
  );
}
