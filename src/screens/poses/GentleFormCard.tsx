import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { PoseTile } from '../../components/ui/Tile';
import type { PoseDefinition } from '../../poses/definition';
import { space } from '../../theme';

const TILE_SIDE = 96;

export function GentleFormCard({ pose }: { pose: PoseDefinition }) {
  return (
    pose.gentle && (
      <Card style={styles.card}>
        <PoseTile pose={pose} form="gentle" side={TILE_SIDE} />
        <View style={styles.words}>
          <AppText variant="strong">Gentle form</AppText>
          <AppText variant="caption" tone="softInk">
            {pose.gentle.line}. This counts too.
          </AppText>
        </View>
      </Card>
    )
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.inset },
  words: { flex: 1 },
});
