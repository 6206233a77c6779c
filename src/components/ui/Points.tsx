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

/** A card of short things to know. */
export function Points({ points }: { points: Point[] }) {
  return (
    <Card style={styles.card}>
      {points.map(({ icon, title, text }) => (
        <View key={title} style={styles.point}>
          <IconTile icon={icon} />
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
  point: { flexDirection: 'row', alignItems: 'flex-start', gap: space.inset },
  words: { flex: 1 },
});
