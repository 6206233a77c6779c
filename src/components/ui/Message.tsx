import { StyleSheet, View } from 'react-native';
import { space, usePalette } from '../../theme';
import { AppText } from './AppText';
import { Frieze } from './Frieze';
import { Icon, type IconName } from './Icon';

type Props = { title: string; body: string } & (
  { icon: IconName } | { poseIds: string[] }
);

/** Fills a screen that has nothing else to show, and says what to do next. */
export function Message({ title, body, ...picture }: Props) {
  const palette = usePalette();
  return (
    <View style={styles.message}>
      {'icon' in picture ? (
        <View style={[styles.badge, { backgroundColor: palette.tint }]}>
          <Icon name={picture.icon} color={palette.primary} size={44} />
        </View>
      ) : (
        <Frieze poseIds={picture.poseIds} />
      )}
      <AppText variant="heading" role="heading" style={styles.title}>
        {title}
      </AppText>
      <AppText tone="softInk" style={styles.body}>
        {body}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  message: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  badge: { padding: space.lg, borderRadius: space.xxl },
  title: { marginTop: space.md, textAlign: 'center' },
  body: { paddingHorizontal: space.sm, textAlign: 'center' },
});
