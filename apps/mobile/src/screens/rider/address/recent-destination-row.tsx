import type { Address } from '@tipahiya/shared';
import type { ReactNode } from 'react';
import { ListRow } from '@/components/ui';

// A comma before a digit is not split, so that a pair of coordinates stays on one line.
const ADDRESS_PART_SEPARATOR = /, (?!-?\d)/;

interface RecentDestinationRowProps {
  address: Address;
  onPress: () => void;
}

export function RecentDestinationRow({ address, onPress }: RecentDestinationRowProps): ReactNode {
  const [name = address.text, ...localityParts] = address.text.split(ADDRESS_PART_SEPARATOR);
  return (
    <ListRow
      icon="time-outline"
      tone="neutral"
      title={name}
      subtitle={localityParts.join(', ')}
      onPress={onPress}
    />
  );
}
