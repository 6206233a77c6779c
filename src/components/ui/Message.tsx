import { StyleSheet, View } from 'react-native';
import { space, usePalette } from '../../theme';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface Props {
  icon: IconName;
  title: string;
  body: string;
}

/** Fills a screen that has nothing else to show, and says what to do next. */
export function Message({ icon, title, body }: Props) {
  const palette = usePalette();
  return (
    <View style={styles.message}>
      <View style={[styles.badge, { backgroundColor: palette.tint }]}>
        <Icon name={icon} color={palette.primary} size={44} />
      </View>
      <AppText variant="heading" role="heading" style={styles.centred}>
        {title}
      </AppText>
      <AppText tone="softInk" style={styles.centred}>
        {body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  badge: { padding: space.lg, borderRadius: space.xxl, marginBottom: space.sm },
  centred: { textAlign: 'center' },
});
