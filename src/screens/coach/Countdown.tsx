import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { AppText } from '../../components/ui/AppText';
import type { Display } from '../../practice/display';
import { stage, type, usePalette } from '../../theme';

const RING_WIDTH = 7;
const RESTING_SCALE = 0.85;

function wording({ state, secondsLeft, startsInSec }: Display) {
  if (startsInSec !== null) {
    return { status: 'starts in', label: `Starts in ${startsInSec} seconds` };
  }
  const status = state === 'holding' ? 'counting' : 'waiting';
  return { status, label: `${secondsLeft} seconds left, ${status}` };
}

/** A solid disc while time counts and hollow while it doesn't, to be read from afar. */
export function Countdown({ display, size }: { display: Display; size: number }) {
  const palette = usePalette();
  const counting = display.state === 'holding';
  const seconds = display.startsInSec ?? display.secondsLeft;
  const { status, label } = wording(display);
  const fontSize =
    seconds < 100 ? Math.max(type.number.fontSize, size / 2) : type.number.fontSize;
  const swell = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(counting ? 1 : RESTING_SCALE) }],
  }));

  return (
    <View accessible role="timer" aria-label={label}>
      <CircularProgress
        size={size}
        width={RING_WIDTH}
        rotation={0}
        fill={(100 * display.secondsLeft) / display.step.targetSec}
        tintColor={counting ? stage.good : palette.outline}
        backgroundColor={palette.divider}
      />
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          counting && styles.disc,
          { borderRadius: size / 2 },
          swell,
        ]}
      />
      <View style={[StyleSheet.absoluteFill, styles.face]}>
        <AppText
          variant="label"
          tone={counting ? 'page' : 'softInk'}
          allowFontScaling={false}
          style={{ fontSize: size / 9, lineHeight: size / 8 }}
        >
          {status}
        </AppText>
        <AppText
          variant="number"
          tone={counting ? 'page' : 'ink'}
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.1 }}
        >
          {seconds}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { margin: RING_WIDTH + 3, backgroundColor: stage.good },
  face: { alignItems: 'center', justifyContent: 'center' },
});
