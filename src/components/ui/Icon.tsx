import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

/** Round strokes on a 24-unit grid, like the figures. No icon font ships. */
const STROKES = {
  back: 'M14.5 5l-7 7 7 7',
  bin: 'M4 7h16M9 7V4.5h6V7M6 7l1 13h10l1-13M10 11v5M14 11v5',
  camera:
    'M9.5 5h5L16 7.5h3a2 2 0 0 1 2 2V17a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V9.5a2 2 0 0 1 2-2h3zM9 12.8a3 3 0 1 0 6 0a3 3 0 1 0-6 0',
  cameraOff:
    'M3 3l18 18M9.5 5h5L16 7.5h3a2 2 0 0 1 2 2V16M7.5 7.5H5a2 2 0 0 0-2 2V17a2 2 0 0 0 2 2h14M10 10.5a3.2 3.2 0 1 0 4.5 4.5',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  clock: 'M3.5 12a8.5 8.5 0 1 0 17 0a8.5 8.5 0 1 0-17 0M12 7.5V12l3 2',
  close: 'M6 6l12 12M18 6L6 18',
  document: 'M5.5 3.5H14L18.5 8v12.5h-13zM9 12h6M9 16h6',
  forward: 'M9.5 5l7 7-7 7',
  grip: 'M5 9.5h14M5 14.5h14',
  heart: 'M12 20l-7.2-7.3a4.7 4.7 0 0 1 7.2-6a4.7 4.7 0 0 1 7.2 6z',
  pause: 'M8.5 5.5v13M15.5 5.5v13',
  pencil: 'M4.5 19.5l1-4.5L15.5 5a2.5 2.5 0 0 1 3.5 3.5l-10 10zM13.5 7l3.5 3.5',
  person:
    'M10.7 4.3a1.3 1.3 0 1 0 2.6 0a1.3 1.3 0 1 0-2.6 0M4 9h16M12 9v5.5l-6.5 6M12 14.5l5.5 1.5v4.5',
  phone:
    'M8.5 3h7a2 2 0 0 1 2 2v14a2 2 0 0 1-2 2h-7a2 2 0 0 1-2-2V5a2 2 0 0 1 2-2M11 17.5h2',
  play: 'M7.5 5v14l11-7z',
  plus: 'M12 5v14M5 12h14',
  previous: 'M6 6v12M18 6v12l-8.5-6z',
  search: 'M4 10.5a6.5 6.5 0 1 0 13 0a6.5 6.5 0 1 0-13 0M15.5 15.5L20 20',
  skip: 'M18 6v12M6 6v12l8.5-6z',
  sliders:
    'M4 7.5h8M17 7.5h3M12 7.5a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0M4 16.5h3M12 16.5h8M7 16.5a2.5 2.5 0 1 0 5 0a2.5 2.5 0 1 0-5 0',
  speech:
    'M6 5h12a2 2 0 0 1 2 2v7a2 2 0 0 1-2 2h-6l-4 4v-4H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2',
  speed: 'M5 18.5a8.6 8.6 0 1 1 14 0M12 14l3.5-4',
  stop: 'M6.5 6.5h11v11h-11z',
  voice: 'M4 9.5h3L11.5 5.5v13L7 14.5H4zM15 9.5a4 4 0 0 1 0 5M18 6.5a8 8 0 0 1 0 11',
  warning: 'M12 4l9 15.5H3zM12 10.5v3.5M12 16.8v.1',
};

export type IconName = keyof typeof STROKES;

interface Props {
  name: IconName;
  color: string;
  size?: number;
}

export function Icon({ name, color, size = 24 }: Props) {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={styles.icon}>
      <Path
        d={STROKES[name]}
        fill="none"
        stroke={color}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

const styles = StyleSheet.create({
  icon: { flexShrink: 0 },
});
