import { StyleSheet, View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { AppText } from '../../../components/ui/AppText';
import type { Display } from '../../../practice/display';
import { stage, usePalette } from '../../../theme';
import { COUNTDOWN_SIZE } from './usePanelLayout';

const RING_WIDTH = 7;
const RESTING_SCALE = 0.85;

function wording({ counting, secondsLeft, startsInSec }: Display) {
  if (startsInSec !== null) {
    return { status: 'starts in', label: `Starts in ${startsInSec} seconds` };
  }
  const status = counting ? 'counting' : 'waiting';
  return { status, label: `${secondsLeft} seconds left, ${status}` };
}

/** A solid disc while time counts and hollow while it doesn't, to be read from afar. */
export function Countdown({ display }: { display: Display }) {
  const palette = usePalette();
  const { counting } = display;
  const seconds = display.startsInSec ?? display.secondsLeft;
  const { status, label } = wording(display);
  const swell = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(counting ? 1 : RESTING_SCALE) }],
  }));

  return (
    <View accessible role="timer" aria-label={label}>
      <CircularProgress
        size={COUNTDOWN_SIZE}
        width={RING_WIDTH}
        rotation={0}
        fill={(100 * display.secondsLeft) / display.step.targetSec}
        tintColor={counting ? stage.good : palette.outline}
        backgroundColor={palette.divider}
      />
      <Animated.View style={[StyleSheet.absoluteFill, counting && styles.disc, swell]} />
      <View style={[StyleSheet.absoluteFill, styles.face]}>
        <AppText
          variant="label"
          tone={counting ? 'page' : 'softInk'}
          allowFontScaling={false}
          style={styles.status}
        >
          {status}
        </AppText>
        <AppText
          variant="number"
          tone={counting ? 'page' : 'ink'}
          allowFontScaling={false}
          style={seconds < 100 ? styles.twoDigits : styles.threeDigits}
        >
          {seconds}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    margin: RING_WIDTH + 3,
    borderRadius: COUNTDOWN_SIZE / 2,
    backgroundColor: stage.good,
  },
  // Raised, so that the digits lie across the widest part of the disc.
  face: { alignItems: 'center', justifyContent: 'center', paddingBottom: 8 },
  status: { fontSize: 14, lineHeight: 16 },
  twoDigits: { fontSize: 64, lineHeight: 68 },
  threeDigits: { letterSpacing: -3 },
});
