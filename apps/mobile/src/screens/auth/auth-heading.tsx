import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';

export function AuthHeading({ title, instruction }: { title: string; instruction: string }): ReactNode {
  return (
    <View className="gap-1 pb-1">
      <Text role="heading" variant="display">
        {title}
      </Text>
      <Text color="textMuted">{instruction}</Text>
    </View>
  );
}
