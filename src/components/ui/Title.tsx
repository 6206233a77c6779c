import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '../../theme';
import { AppText } from './AppText';

interface Props {
  title: string;
  subtitle?: string;
  action?: ReactNode;
}

export function Title({ title, subtitle, action }: Props) {
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        {subtitle !== undefined && <AppText tone="softInk">{subtitle}</AppText>}
      </View>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: space.sm,
    minHeight: size.target,
  },
  words: { flexGrow: 1, maxWidth: '100%', gap: space.xs, paddingLeft: space.xs },
});
