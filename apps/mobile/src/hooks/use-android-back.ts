import { useDrawerStatus } from '@react-navigation/drawer';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the screen is focused and `onBack` is set, Android's back button calls it instead of navigating. */
export function useAndroidBack(onBack: (() => void) | undefined): void {
  const isFocused = useIsFocused();
  const isDrawerOpen = useDrawerStatus() === 'open';
  const isEnabled = Platform.OS === 'android' && onBack !== undefined && isFocused && !isDrawerOpen;
  const handleBackPress = useEffectEvent(() => {
    onBack?.();
    return true;
  });

  useEffect(() => {
    if (!isEnabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isEnabled]);
}
