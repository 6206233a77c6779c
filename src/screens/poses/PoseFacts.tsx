import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Icon } from '../../components/ui/Icon';
import type { PoseDefinition } from '../../poses/definition';
import { space, usePalette } from '../../theme';

const DIFFICULTY_NAMES = { 1: 'Easy', 2: 'Moderate', 3: 'Hard' };

export function PoseFacts({ pose }: { pose: PoseDefinition }) {
  const palette = usePalette();
  return (
    <View style={styles.facts}>
      <View style={styles.fact}>
        <Icon name="clock" color={palette.primary} size={18} />
        <AppText variant="caption">{pose.idealDurationSec} s</AppText>
      </View>
      <View style={styles.fact}>
        <View style={styles.bars}>
          {[1, 2, 3].map((level) => (
            <View
              key={level}
              style={[
                styles.bar,
                { height: 2 + 4 * level, backgroundColor: palette.primary },
                level > pose.difficulty && styles.unreached,
              ]}
            />
          ))}
        </View>
        <AppText variant="caption">{DIFFICULTY_NAMES[pose.difficulty]}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.md,
    marginTop: space.xs,
  },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: 2, marginRight: 2 },
  bar: { width: 3, borderRadius: 2 },
  unreached: { opacity: 0.25 },
});
