import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { AppText } from './AppText';

interface Props {
  title: string;
  ref?: Ref<View>;
  children: ReactNode;
}

export function Section({ title, ref, children }: Props) {
  return (
    <View ref={ref} style={styles.section}>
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
