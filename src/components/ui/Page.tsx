import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { size, space, usePalette } from '../../theme';
import { IconButton } from './IconButton';
import { useIsShortWindow } from './useIsShortWindow';

export interface PageProps {
  onBack?: () => void;
  /** Opposite the back button. */
  barAction?: ReactNode;
  /** Pinned clear of the scrolling content. */
  footer?: ReactNode;
}

/** The bar and footer go above and below the content, or beside it in a short window. */
export function Page({
  onBack,
  barAction,
  footer,
  children,
}: PageProps & { children: ReactNode }) {
  const palette = usePalette();
  const layout = useIsShortWindow() ? sideBySide : stacked;
  const aboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  return (
    <SafeAreaView
      edges={aboveTabBar ? ['top', 'left', 'right'] : undefined}
      style={[layout.page, { backgroundColor: palette.page }]}
    >
      {onBack && (
        <View style={layout.bar}>
          <IconButton icon="back" label="Back" onPress={onBack} />
          {barAction}
        </View>
      )}
      {children}
      {footer && (
        <View style={[layout.footer, { borderColor: palette.divider }]}>{footer}</View>
      )}
    </SafeAreaView>
  );
}

const column = {
  width: '100%',
  maxWidth: size.column,
  alignSelf: 'center',
  paddingHorizontal: space.md,
} as const;

/** For the scroll view or list that a Page holds. */
export const scrollerProps = {
  style: { flex: 1 },
  contentContainerStyle: {
    ...column,
    flexGrow: 1,
    paddingTop: space.md,
    paddingBottom: space.lg,
  },
  keyboardShouldPersistTaps: 'handled',
  // So that a keyboard can scroll a screen that has no controls.
  tabIndex: 0,
} as const;

const stacked = StyleSheet.create({
  page: { flex: 1 },
  bar: {
    ...column,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingVertical: space.sm,
  },
  footer: {
    ...column,
    gap: space.sm,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});

const sideBySide = StyleSheet.create({
  page: { flex: 1, flexDirection: 'row' },
  bar: {
    justifyContent: 'space-between',
    paddingVertical: space.md,
    paddingLeft: space.md,
  },
  footer: {
    width: '33%',
    justifyContent: 'flex-end',
    gap: space.sm,
    paddingVertical: space.md,
    paddingRight: space.md,
  },
});
