import type { ReactNode } from 'react';
import { Text } from '@/components/ui';

export function SectionHeading({ text }: { text: string }): ReactNode {
  return (
    <Text role="heading" variant="label" color="textMuted">
      {text}
    </Text>
  );
}
