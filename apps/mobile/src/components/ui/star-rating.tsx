import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from './icon';

const STAR_COUNTS = [1, 2, 3, 4, 5];

interface StarRatingProps {
  /** The number of filled stars; 0 before a choice is made. */
  value: number;
  accessibilityLabel: string;
}

interface StarRatingInputProps extends StarRatingProps {
  onChange: (starCount: number) => void;
  getStarLabel: (starCount: number) => string;
}

export function StarRating({ value, accessibilityLabel }: StarRatingProps): ReactNode {
  return (
    <View accessible role="img" aria-label={accessibilityLabel} className="flex-row gap-0.5">
      {STAR_COUNTS.map((starCount) => (
        <Star key={starCount} size={16} filled={starCount <= Math.round(value)} />
      ))}
    </View>
  );
}

export function StarRatingInput({
  value,
  onChange,
  accessibilityLabel,
  getStarLabel,
}: StarRatingInputProps): ReactNode {
  return (
    <View role="radiogroup" aria-label={accessibilityLabel} className="flex-row justify-center">
      {STAR_COUNTS.map((starCount) => (
        <Pressable
          key={starCount}
          role="radio"
          aria-label={getStarLabel(starCount)}
          aria-checked={starCount === value}
          onPress={() => onChange(starCount)}
          className="h-14 w-14 min-w-12 shrink items-center justify-center active:opacity-60"
        >
          <Star size={40} filled={starCount <= value} />
        </Pressable>
      ))}
    </View>
  );
}

function Star({ size, filled }: { size: number; filled: boolean }): ReactNode {
  return <Icon name={filled ? 'star' : 'star-outline'} size={size} color={filled ? 'star' : 'textMuted'} />;
}
