import { StyleSheet, View } from 'react-native';
import { space } from '../../theme';
import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconTile } from './Tile';

export interface Point {
  icon: IconName;
  title: string;
  text: string;
}

/** A card of short things to know. A compact one gives the icons' room to the words. */
export function Points({ points, compact }: { points: Point[]; compact?: boolean }) {
  return (
    <Card style={compact ? styles.compact : styles.card}>
      {points.map(({ icon, title, text }) => (
        <View key={title} style={styles.point}>
          {!compact && <IconTile icon={icon} />}
          <View style={styles.words}>
            <AppText variant="strong">{title}</AppText>
            <AppText variant="caption" tone="softInk">
              {text}
            </AppText>
          </View>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  compact: { gap: space.sm, paddingVertical: space.inset },
  point: { flexDirection: 'row', alignItems: 'flex-start', gap: space.inset },
  words: { flex: 1 },
});
