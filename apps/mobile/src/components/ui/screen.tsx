import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { ButtonAction } from './button';
import { DividedScrollView } from './divided-scroll-view';
import { IconButton } from './icon-button';
import { KeyboardSafeView } from './keyboard-safe-view';
import { Text } from './text';

// A longer title is set smaller, because the header does not scroll.
const LONG_TITLE_LENGTH = 22;

interface HeaderProps {
  title?: string;
  back?: ButtonAction;
  headerRight?: ReactNode;
}

export interface ScreenProps extends HeaderProps {
  /** Pinned under the header, from edge to edge. */
  banner?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  /** Pass false when the body is a list, which scrolls and sets its gutters itself. */
  scrollable?: boolean;
  children: ReactNode;
}

export function Screen({
  banner,
  footer,
  scrollable = true,
  children,
  ...headerProps
}: ScreenProps): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardSafeView>
      <View className="flex-1 bg-surface" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
        <Header {...headerProps} />
        {banner}
        {scrollable ? (
          <DividedScrollView
            className="flex-1"
            contentContainerClassName={`grow gap-4 px-6 pt-3 ${footer ? 'pb-2' : 'pb-4'}`}
          >
            {children}
          </DividedScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        {footer && <View className="gap-2 px-6 py-3">{footer}</View>}
      </View>
    </KeyboardSafeView>
  );
}

function Header({ title, back, headerRight }: HeaderProps): ReactNode {
  if (!title && !back && !headerRight) return null;
  return (
    <View className="min-h-16 flex-row items-center gap-1 px-5 py-2">
      {back && <IconButton variant="header" icon="chevron-back" {...back} />}
      <View className="flex-1 px-1">
        {title ? (
          <Text
            role="heading"
            variant={title.length > LONG_TITLE_LENGTH ? 'subtitle' : 'title'}
            maxFontSizeMultiplier={1.2}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {headerRight}
    </View>
  );
}
