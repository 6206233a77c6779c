import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import type { Display } from '../../practice/display';
import type { Control } from '../../practice/state';
import { size, space } from '../../theme';
import { Countdown } from './Countdown';
import { CueText } from './CueText';
import { PoseHeading } from './PoseHeading';

const BUTTONS = [
  ['previous', 'Previous'],
  ['pause', 'Pause'],
  ['skip', 'Skip'],
  ['stop', 'Stop'],
] as const;

const MAX_COUNTDOWN_SIZE = 140;

interface Props {
  display: Display;
  width: number;
  onControl: (control: Control) => void;
}

export function LivePanel({ display, width, onControl }: Props) {
  const besideButtons = width - BUTTONS.length * size.target - space.sm;
  return (
    <>
      <CueText cue={display.cue} />
      <View style={styles.row}>
        <Countdown display={display} size={Math.min(MAX_COUNTDOWN_SIZE, besideButtons)} />
        <View style={styles.beside}>
          {display.skipOffered ? (
            <Button label="Skip this pose" onPress={() => onControl('skip')} />
          ) : (
            <PoseHeading display={display} />
          )}
          <View style={styles.buttons}>
            {BUTTONS.map(([control, label]) => (
              <IconButton
                key={control}
                icon={control}
                label={label}
                onPress={() => onControl(control)}
              />
            ))}
          </View>
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: space.sm },
  beside: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'space-between',
    gap: space.sm,
  },
  buttons: { flexDirection: 'row', justifyContent: 'space-around' },
});
