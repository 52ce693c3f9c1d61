import type { ReactNode } from 'react';
import { Text, useAnnouncement } from '@/components/ui';

/** A title that screen readers announce whenever it changes. Keep distances and countdowns out of it. */
export function StatusHeading({ text, className }: { text: string; className?: string }): ReactNode {
  useAnnouncement(text);
  return (
    <Text role="heading" variant="title" className={className}>
      {text}
    </Text>
  );
}
