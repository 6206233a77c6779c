import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { IconButton } from '../../components/ui/IconButton';
import type { Display } from '../../practice/display';
import type { Control } from '../../practice/state';
import { size, space } from '../../theme';
import { Countdown } from './Countdown';
import { CueText } from './CueText';
import { PoseHeading } from './PoseHeading';
import { usePanelLayout } from './usePanelLayout';

const BUTTONS = [
  ['previous', 'Previous'],
  ['skip', 'Skip'],
  ['pause', 'Pause'],
  ['stop', 'Stop'],
] as const;

interface Props {
  display: Display;
  onControl: (control: Control) => void;
}

export function LivePanel({ display, onControl }: Props) {
  const { landscape, countdownSize } = usePanelLayout();
  const heading = display.skipOffered ? (
    <Button label="Skip this pose" onPress={() => onControl('skip')} />
  ) : (
    <PoseHeading display={display} />
  );
  return (
    <>
      {landscape && heading}
      <CueText cue={display.cue} />
      <View style={styles.row}>
        <Countdown display={display} size={countdownSize} />
        <View style={styles.beside}>
          {!landscape && heading}
          <View style={landscape ? styles.buttonSquare : styles.buttonRow}>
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
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  beside: { flex: 1, alignSelf: 'stretch', justifyContent: 'space-around' },
  buttonRow: { flexDirection: 'row', justifyContent: 'space-around' },
  buttonSquare: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'flex-end',
    width: 2 * size.target + space.md,
    justifyContent: 'space-around',
    rowGap: space.sm,
  },
});
