import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PoseFigure } from '../../components/figure/PoseFigure';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Feedback } from '../../components/ui/Feedback';
import { Hint } from '../../components/ui/Hint';
import { Screen } from '../../components/ui/Screen';
import { Segments } from '../../components/ui/Segments';
import type { StackProps } from '../../navigation/routes';
import { LIBRARY } from '../../poses/library';
import { newItem } from '../../store/slices/sessions';
import { space, usePalette } from '../../theme';
import { GentleFormCard } from './GentleFormCard';
import { PoseCues } from './PoseCues';
import { PoseFacts } from './PoseFacts';
import { PoseGuide } from './PoseGuide';
import {
  choiceTitle,
  isOneSided,
  posesFor,
  SIDE_OPTIONS,
  type SideChoice,
} from './sideOptions';

const FIGURE_SIZE = { alone: 152, paired: 128 };

export function PoseDetailScreen({ navigation, route }: StackProps<'PoseDetail'>) {
  const { entryId, addedTo } = route.params;
  const palette = usePalette();
  const [side, setSide] = useState<SideChoice>('both');
  const entry = LIBRARY.find(({ id }) => id === entryId);
  const poses = entry ? posesFor(entry, side) : [];
  const [first] = poses;
  if (!entry || !first) {
    return null;
  }

  const poseIds = poses.map((pose) => pose.id);
  const figureSize = poses.length > 1 ? FIGURE_SIZE.paired : FIGURE_SIZE.alone;
  const forgetAdded = () => navigation.setParams({ addedTo: undefined });
  const chooseSide = (choice: SideChoice) => {
    forgetAdded();
    setSide(choice);
  };
  const practise = () => {
    forgetAdded();
    navigation.navigate('Coach', {
      sessionId: null,
      sessionName: choiceTitle(entry, side),
      items: poseIds.map(newItem),
    });
  };
  const addToSession = () => {
    forgetAdded();
    navigation.navigate('AddToSession', { entryId, poseIds });
  };

  return (
    <Screen
      title={first.name}
      subtitle={first.sanskritName}
      onBack={navigation.goBack}
      footer={
        <>
          {addedTo !== undefined && (
            <Feedback kind="success" text={`Added to ${addedTo}`} />
          )}
          <Button label="Practise this pose" icon="play" onPress={practise} />
          <Button kind="quiet" label="Add to session…" onPress={addToSession} />
        </>
      }
    >
      <Card style={styles.card}>
        <View style={styles.centred}>
          <View style={styles.figures}>
            {poses.map((pose) => (
              <PoseFigure
                key={pose.id}
                pose={pose}
                size={figureSize}
                color={palette.primary}
              />
            ))}
          </View>
          <PoseFacts pose={first} />
        </View>
        {isOneSided(entry) && (
          <Segments
            label="Side"
            options={SIDE_OPTIONS}
            value={side}
            onChange={chooseSide}
          />
        )}
        {!first.sideIsChecked && (
          <Hint>The camera can't check your side in this pose, so either counts.</Hint>
        )}
      </Card>
      <PoseGuide pose={first} thenOtherSide={poses.length > 1} />
      <GentleFormCard pose={first} />
      <PoseCues pose={first} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  centred: { alignItems: 'center' },
  figures: { flexDirection: 'row', alignItems: 'center', height: FIGURE_SIZE.alone },
});
