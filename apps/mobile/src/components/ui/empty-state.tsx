import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Illustration, type IllustrationName } from '@/components/artwork';
import { Button, type ButtonProps } from './button';
import { Text } from './text';
import { useHasLargeText } from './use-has-large-text';

interface EmptyStateProps {
  illustration: IllustrationName;
  title?: string;
  message?: string;
  action?: ButtonProps;
  /** A smaller picture and no padding, for use in a sheet. */
  compact?: boolean;
}

export function EmptyState({
  illustration,
  title,
  message,
  action,
  compact = false,
}: EmptyStateProps): ReactNode {
  const hasLargeText = useHasLargeText();

  return (
    <View className={`items-center justify-center ${compact ? 'gap-2' : 'grow gap-4 p-6'}`}>
      {!(compact && hasLargeText) && <Illustration name={illustration} width={compact ? 140 : 220} />}
      <View className="gap-1 self-stretch">
        {title ? (
          <Text role="heading" variant="title" className="text-center">
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text color="textMuted" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button className="mt-2 min-w-48 max-w-full" {...action} />}
    </View>
  );
}
