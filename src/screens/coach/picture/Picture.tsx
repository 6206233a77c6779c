import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Coach } from '../../../practice/createCoach';
import type { Display } from '../../../practice/display';
import { isLive, isWatching } from '../../../practice/state';
import type { CameraFault } from '../../../services/camera';
import { tiltOf, type Gravity } from '../../../services/gravity';
import { useServices } from '../../../services/services';
import { useAppSelector } from '../../../store/hooks';
import { Banner } from './Banner';
import { fitPicture } from './fitPicture';
import { FramingGuide } from './FramingGuide';
import { Skeleton } from './Skeleton';

interface Props {
  coach: Coach;
  display: Display;
  onFault: (fault: CameraFault) => void;
}

/** The whole camera frame, and what is drawn over it. */
export function Picture({ coach, display, onFault }: Props) {
  const { camera, GravitySensor } = useServices();
  const { cameraFacing, overlayOn } = useAppSelector((state) => state.settings);
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const onSidewaysChange = useCallback(
    (sideways: boolean) => coach.send({ type: 'turned', sideways }),
    [coach],
  );
  const onGravity = useCallback(
    (gravity: Gravity) => coach.send({ type: 'tilted', tilt: tiltOf(gravity) }),
    [coach],
  );
  const watching = isWatching(display.state);
  const { frameAspect } = display;

  return (
    <View
      style={[StyleSheet.absoluteFill, styles.room]}
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      <View style={StyleSheet.absoluteFill}>
        <camera.View
          active={watching}
          facing={cameraFacing}
          maxInferencesPerSec={display.inferencesPerSec}
          steadyHold={display.steadyHold}
          onFault={onFault}
          onSidewaysChange={onSidewaysChange}
        />
      </View>
      {watching && <GravitySensor onReading={onGravity} />}
      {watching && frameAspect !== null && (
        <View style={fitPicture(room, frameAspect)} testID="picture">
          {overlayOn && (
            <Skeleton
              coach={coach}
              frameAspect={frameAspect}
              mirrored={cameraFacing === 'front'}
            />
          )}
          {!isLive(display.state) && <FramingGuide count={display.startsInSec} />}
        </View>
      )}
      <Banner display={display} />
    </View>
  );
}

const styles = StyleSheet.create({
  room: { alignItems: 'center', justifyContent: 'center' },
});
