import type { DrawerNavigationProp } from '@react-navigation/drawer';
import { useNavigation } from '@react-navigation/native';

export type DriverParamList = {
  Home: undefined;
  Earnings: undefined;
  DriverProfile: undefined;
  Profile: undefined;
  Help: undefined;
};

export function useDriverNavigation(): DrawerNavigationProp<DriverParamList> {
  return useNavigation<DrawerNavigationProp<DriverParamList>>();
}
