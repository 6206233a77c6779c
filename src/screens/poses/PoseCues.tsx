import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Section } from '../../components/ui/Section';
import type { PoseDefinition } from '../../poses/definition';
import { space, usePalette } from '../../theme';

const SHOWN_AT_FIRST = 4;

export function PoseCues({ pose }: { pose: PoseDefinition }) {
  const palette = usePalette();
  const [wantsAll, setWantsAll] = useState(false);
  const cues = [...new Set(pose.cues.map((cue) => cue.text))];
  // The button takes the room of one cue.
  const showsAll = wantsAll || cues.length <= SHOWN_AT_FIRST + 1;
  return (
    <Section title="Cues you may hear">
      <Card style={styles.cues}>
        {(showsAll ? cues : cues.slice(0, SHOWN_AT_FIRST)).map((text) => (
          <View key={text} style={styles.cue}>
            <Icon name="speech" color={palette.primary} size={20} />
            <AppText style={styles.text}>{text}</AppText>
          </View>
        ))}
        {!showsAll && (
          <Button
            kind="quiet"
            label={`Show all ${cues.length} cues`}
            onPress={() => setWantsAll(true)}
          />
        )}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  cues: { gap: space.inset },
  cue: { flexDirection: 'row', alignItems: 'center', gap: space.inset },
  text: { flex: 1 },
});
