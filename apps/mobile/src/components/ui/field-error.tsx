import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FirstLineSlot } from './first-line-slot';
import { Icon } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

export function FieldError({ message }: { message: string }): ReactNode {
  useAnnouncement(message);
  return (
    <View className="flex-row gap-1.5">
      <FirstLineSlot variant="caption">
        <Icon name="alert-circle" size={17} color="error" />
      </FirstLineSlot>
      <Text role="alert" variant="caption" color="error" className="shrink">
        {message}
      </Text>
    </View>
  );
}
