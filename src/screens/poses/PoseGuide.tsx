import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/ui/AppText';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Points } from '../../components/ui/Points';
import { Section } from '../../components/ui/Section';
import type { PoseDefinition } from '../../poses/definition';
import { space, usePalette } from '../../theme';

interface Props {
  pose: PoseDefinition;
  thenOtherSide: boolean;
}

export function PoseGuide({ pose, thenOtherSide }: Props) {
  const palette = usePalette();
  const cues = [...new Set(pose.cues.map((cue) => cue.text))];
  return (
    <>
      <Points
        points={[
          {
            icon: 'person',
            title: 'The way in',
            text: thenOtherSide
              ? `${pose.wayIn.join('. ')} Then repeat on the other side.`
              : pose.wayIn.join('. '),
          },
          {
            icon: 'phone',
            title: pose.view === 'front' ? 'Face the phone' : 'Be side-on to the phone',
            text: `Stand it ${pose.onFloor ? 'on its side' : 'upright'}, about 2.5 m away, where it can see all of you.`,
          },
        ]}
      />
      <Section title="Cues you may hear">
        <Card style={styles.cues}>
          {cues.map((text) => (
            <View key={text} style={styles.cue}>
              <Icon name="speech" color={palette.primary} size={20} />
              <AppText style={styles.text}>{text}</AppText>
            </View>
          ))}
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  cues: { gap: space.inset },
  cue: { flexDirection: 'row', alignItems: 'center', gap: space.inset },
  text: { flex: 1 },
});
