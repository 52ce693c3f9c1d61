import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { IconDisc } from './icon-disc';
import { formatRowLabel, RowText, type RowTextProps } from './row-text';
import type { Tone } from './tones';

const CONTENT_CLASS_NAME = 'min-h-14 flex-1 flex-row items-center gap-3 py-2';

interface ListRowProps extends RowTextProps {
  icon?: IconName;
  tone?: Tone;
  onPress?: () => void;
  showChevron?: boolean;
  /** Rendered outside the row's own target, so that a screen reader can reach a button in it. */
  trailing?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  onPress,
  showChevron = false,
  trailing,
}: ListRowProps): ReactNode {
  const content = (
    <>
      {icon && <IconDisc icon={icon} tone={tone} />}
      <RowText title={title} subtitle={subtitle} color={tone === 'error' ? 'error' : 'text'} />
      {showChevron && <Icon name="chevron-forward" size={18} color="textMuted" />}
    </>
  );
  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Pressable
          role="button"
          aria-label={formatRowLabel({ title, subtitle })}
          onPress={() => onPress()}
          className={`${CONTENT_CLASS_NAME} active:opacity-60`}
        >
          {content}
        </Pressable>
      ) : (
        <View accessible className={CONTENT_CLASS_NAME}>
          {content}
        </View>
      )}
      {trailing}
    </View>
  );
}
