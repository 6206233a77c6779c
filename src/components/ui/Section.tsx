import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { AppText } from './AppText';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View style={styles.section}>
      <AppText variant="label" tone="softInk" role="heading" style={styles.title}>
        {title}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm, marginTop: space.xs },
  title: { paddingHorizontal: space.xs },
});
