import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { size, space, usePalette } from '../../theme';
import { AppText } from './AppText';

interface Props {
  title?: string;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, footer, children }: Props) {
  const palette = usePalette();
  return (
    <SafeAreaView style={[styles.page, { backgroundColor: palette.page }]}>
      <ScrollView contentContainerStyle={[styles.column, styles.content]}>
        {title !== undefined && (
          <AppText variant="title" role="heading">
            {title}
          </AppText>
        )}
        {children}
      </ScrollView>
      {footer && <View style={[styles.column, styles.footer]}>{footer}</View>}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    padding: space.md,
  },
  content: { flexGrow: 1, gap: space.md },
  footer: { gap: space.sm },
});
