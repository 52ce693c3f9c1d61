import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

/** Groups KA01AB1234 as KA 01 AB 1234, and KA011234, which has no series, as KA 01 1234. */
export function formatVehicleNo(vehicleNo: string): string {
  return vehicleNo.match(/[A-Z]+|\d+(?=\d{4})|\d+/g)?.join(' ') ?? vehicleNo;
}

interface NumberPlateProps {
  vehicleNo: string;
  size?: 'regular' | 'compact';
  accessibilityLabel?: string;
}

/** Black on yellow, like the plate of a commercial vehicle in India. */
export function NumberPlate({
  vehicleNo,
  size = 'regular',
  accessibilityLabel,
}: NumberPlateProps): ReactNode {
  return (
    <View accessible aria-label={accessibilityLabel} className="max-w-full shrink flex-row">
      <View className="shrink rounded-lg bg-accent p-0.5">
        <View className="rounded-md border-[1.5px] border-on-accent px-2">
          <Text
            variant={size === 'regular' ? 'title' : 'bodyStrong'}
            color="onAccent"
            className="text-center"
          >
            {formatVehicleNo(vehicleNo)}
          </Text>
        </View>
      </View>
    </View>
  );
}
