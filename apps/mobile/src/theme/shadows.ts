import type { ViewStyle } from 'react-native';

export const FLOATING_SHADOW: ViewStyle = { boxShadow: '0 4px 14px rgba(15, 23, 42, 0.18)' };
export const SHEET_SHADOW: ViewStyle = { boxShadow: '0 -4px 20px rgba(15, 23, 42, 0.12)' };
