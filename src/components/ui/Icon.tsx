import Svg, { Path } from 'react-native-svg';

/** Round strokes on a 24-unit grid, like the figures. No icon font ships. */
const STROKES = {
  back: 'M14.5 5l-7 7 7 7',
  cameraOff:
    'M3 3l18 18M9.5 5h5L16 7.5h3a2 2 0 0 1 2 2V16M7.5 7.5H5a2 2 0 0 0-2 2V17a2 2 0 0 0 2 2h14M10 10.5a3.2 3.2 0 1 0 4.5 4.5',
  check: 'M5 12.5l4.5 4.5L19 7.5',
  close: 'M6 6l12 12M18 6L6 18',
  pause: 'M8.5 5.5v13M15.5 5.5v13',
  play: 'M7.5 5v14l11-7z',
  previous: 'M6 6v12M18 6v12l-8.5-6z',
  skip: 'M18 6v12M6 6v12l8.5-6z',
  stop: 'M6.5 6.5h11v11h-11z',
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
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden>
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
