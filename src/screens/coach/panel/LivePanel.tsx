import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/ui/IconButton';
import type { Display } from '../../../practice/display';
import type { Control } from '../../../practice/state';
import { Countdown } from './Countdown';
import { CueText } from './CueText';
import { Panel } from './Panel';
import { PoseHeading } from './PoseHeading';
import { SkipOffer } from './SkipOffer';
import { TargetFigure } from './TargetFigure';

const LABELS = { previous: 'Previous', skip: 'Skip', pause: 'Pause', stop: 'Stop' };

interface Props {
  display: Display;
  onControl: (control: Control) => void;
}

/** A control in each corner, so that a reach from the mat can't hit Stop for Pause. */
export function LivePanel({ display, onControl }: Props) {
  const button = (control: keyof typeof LABELS) => (
    <IconButton
      icon={control}
      label={LABELS[control]}
      onPress={() => onControl(control)}
    />
  );
  return (
    <Panel
      top={
        <>
          {button('previous')}
          <PoseHeading display={display} />
          {display.skipOffered ? (
            <SkipOffer onPress={() => onControl('skip')} />
          ) : (
            button('skip')
          )}
        </>
      }
      cue={<CueText cue={display.cue} isTip={display.cueIsTip} />}
      bottom={
        <>
          <View style={styles.corner}>{button('stop')}</View>
          <TargetFigure display={display} />
          <Countdown display={display} />
          <View style={styles.corner}>{button('pause')}</View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  corner: { alignSelf: 'flex-end' },
});
