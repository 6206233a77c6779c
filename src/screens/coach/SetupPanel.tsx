import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import type { Display } from '../../practice/display';
import { CueText } from './CueText';
import { PoseHeading } from './PoseHeading';

interface Props {
  display: Display;
  stopLabel: string;
  onStop: () => void;
}

export function SetupPanel({ display, stopLabel, onStop }: Props) {
  return (
    <>
      <CueText cue={display.cue} />
      {display.setupHint && (
        <AppText variant="caption" tone="softInk">
          {display.setupHint}
        </AppText>
      )}
      <PoseHeading display={display} />
      <Button kind="secondary" label={stopLabel} onPress={onStop} />
    </>
  );
}
