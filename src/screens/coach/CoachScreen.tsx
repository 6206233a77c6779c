import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { ActivityIndicator, StatusBar, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import type { StackProps } from '../../navigation/routes';
import { isLive, type Control } from '../../practice/state';
import type { CameraFault } from '../../services/camera';
import { useServices } from '../../services/services';
import { PaletteContext, palettes } from '../../theme';
import { Interlude } from './Interlude';
import { CueText } from './panel/CueText';
import { LivePanel } from './panel/LivePanel';
import { Panel } from './panel/Panel';
import { SetupPanel } from './panel/SetupPanel';
import { usePanelLayout } from './panel/usePanelLayout';
import { Picture } from './picture/Picture';
import { useCameraAccess } from './useCameraAccess';
import { useCoach } from './useCoach';
import { useFinish } from './useFinish';

/** Camera setup and Live practice: two panels that take turns beside one picture. */
export function CoachScreen(props: StackProps<'Coach'>) {
  const { camera } = useServices();
  const { problem, isReady, retry, reportFault } = useCameraAccess();
  const { coach, display, logId } = useCoach(props.route.params, isReady);
  const { landscape } = usePanelLayout();
  const [askingToStop, setAskingToStop] = useState(false);
  const { state, hasBegun } = display;

  const press = (control: Control) => coach.send({ type: control });
  const stopping = {
    stopLabel: hasBegun ? 'Stop' : 'Cancel',
    onStop: () => press('stop'),
  };
  const onFault = useCallback(
    (fault: CameraFault) => {
      coach.send({ type: 'pause' });
      void reportFault(fault);
    },
    [coach, reportFault],
  );

  usePreventRemove(hasBegun && state !== 'finished', () => {
    press('pause');
    setAskingToStop(true);
  });
  useFinish(display, logId, props.navigation);

  function besidePicture() {
    if (state === 'finished') {
      return hasBegun && <Panel cue={<CueText cue={display.cue} />} />;
    }
    if (problem) {
      const mend = problem === 'permission' ? camera.permission.openSettings : retry;
      return <Interlude reason={problem} onAction={mend} {...stopping} />;
    }
    if (state === 'paused') {
      const reason = display.pauseReason ?? 'paused';
      return <Interlude reason={reason} onAction={() => press('resume')} {...stopping} />;
    }
    return isLive(state) ? (
      <LivePanel display={display} onControl={press} />
    ) : (
      <SetupPanel display={display} {...stopping} />
    );
  }

  return (
    <>
      <PaletteContext value={palettes.dark}>
        <StatusBar barStyle="light-content" />
        <SafeAreaView style={[styles.screen, landscape && styles.sideBySide]}>
          <View style={styles.picture}>
            {isReady && state !== 'finished' && (
              <Picture coach={coach} display={display} onFault={onFault} />
            )}
            {!isReady && !problem && (
              <ActivityIndicator
                size="large"
                color={palettes.dark.primary}
                aria-label="Loading pose detection"
              />
            )}
          </View>
          {besidePicture()}
        </SafeAreaView>
      </PaletteContext>
      <ConfirmDialog
        visible={askingToStop}
        title="Stop this practice?"
        body="What you have done so far goes into your history."
        confirmLabel="Stop practice"
        onConfirm={stopping.onStop}
        onCancel={() => setAskingToStop(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: palettes.dark.page },
  sideBySide: { flexDirection: 'row' },
  picture: { flex: 1, justifyContent: 'center' },
});
