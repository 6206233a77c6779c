import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Message } from '../../components/ui/Message';
import { Screen } from '../../components/ui/Screen';

const INTERLUDES = {
  permission: {
    icon: 'cameraOff',
    title: 'Plumbline needs the camera',
    body: 'It watches your form so that it can guide you and count your holds. Each picture is checked on this phone and dropped at once. Nothing is recorded or sent.',
    action: 'Open settings',
  },
  detection: {
    icon: 'warning',
    title: 'Pose detection unavailable',
    body: "Plumbline couldn't run its pose model. Closing other apps may help.",
    action: 'Try again',
  },
  unavailable: {
    icon: 'cameraOff',
    title: 'Camera unavailable',
    body: 'Close any other app that is using it, or choose the other camera in Settings.',
    action: 'Try again',
  },
  stalled: {
    icon: 'cameraOff',
    title: 'The camera stopped',
    body: 'Your practice is paused, and the time you have held is kept.',
    action: 'Resume',
  },
  empty: {
    icon: 'pause',
    title: 'Nobody in view',
    body: 'Your practice paused after three minutes, and the camera is off. The time you have held is kept.',
    action: 'Resume',
  },
  paused: {
    icon: 'pause',
    title: 'Paused',
    body: 'The camera is off, and the time you have held is kept.',
    action: 'Resume',
  },
} as const;

interface Props {
  reason: keyof typeof INTERLUDES;
  stopLabel: string;
  onAction: () => void;
  onStop: () => void;
}

/** Covers the camera screen whenever the camera is off, with the reason and a way on. */
export function Interlude({ reason, stopLabel, onAction, onStop }: Props) {
  const { action, ...message } = INTERLUDES[reason];
  return (
    <View style={StyleSheet.absoluteFill}>
      <Screen
        footer={
          <>
            <Button kind="secondary" label={stopLabel} onPress={onStop} />
            {/* Last, so that Resume is where Pause was. */}
            <Button label={action} onPress={onAction} />
          </>
        }
      >
        <Message {...message} />
      </Screen>
    </View>
  );
}
