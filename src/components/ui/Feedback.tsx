import { StyleSheet, View } from 'react-native';
import { space, usePalette } from '../../theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const KINDS = {
  error: { icon: 'warning', tone: 'danger' },
  success: { icon: 'check', tone: 'primary' },
} as const;

/** A line beside a control that says how its last use went. */
export function Feedback({ kind, text }: { kind: keyof typeof KINDS; text: string }) {
  const palette = usePalette();
  const { icon, tone } = KINDS[kind];
  useAnnouncement(text);
  return (
    <View style={styles.line}>
      <Icon name={icon} color={palette[tone]} size={20} />
      <AppText role="alert" variant="label" tone={tone} style={styles.text}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
  },
  text: { flex: 1 },
});
