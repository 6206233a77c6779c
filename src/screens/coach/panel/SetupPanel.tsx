import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import type { Display } from '../../../practice/display';
import { space } from '../../../theme';
import { CueText } from './CueText';
import { Panel } from './Panel';
import { PoseHeading } from './PoseHeading';
import { TargetFigure } from './TargetFigure';
import { MAX_PANEL_TEXT_SCALE } from './usePanelLayout';

interface Props {
  display: Display;
  stopLabel: string;
  onStop: () => void;
}

export function SetupPanel({ display, stopLabel, onStop }: Props) {
  const { state, cue, setupHint } = display;
  return (
    <Panel
      top={<PoseHeading display={display} />}
      cue={<CueText cue={state === 'idle' ? 'Getting ready…' : cue} />}
      bottom={
        <>
          <TargetFigure display={display} />
          <View style={styles.besideFigure}>
            {setupHint && (
              <AppText
                variant="caption"
                tone="softInk"
                maxFontSizeMultiplier={MAX_PANEL_TEXT_SCALE}
                style={styles.hint}
              >
                {setupHint}
              </AppText>
            )}
            <Button kind="secondary" label={stopLabel} onPress={onStop} />
          </View>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  besideFigure: { flex: 1, alignSelf: 'flex-end', gap: space.sm, marginLeft: space.sm },
  hint: { textAlign: 'center' },
});
