const light = {
  page: '#F6F3EE',
  card: '#FFFFFF',
  tint: '#E1EEEB',
  pressed: '#EAE5DC',
  divider: '#E4DED4',
  outline: '#767F7D',
  ink: '#1A2524',
  softInk: '#505C5A',
  primary: '#0E5A5A',
  onPrimary: '#FFFFFF',
  danger: '#A8321F',
  dangerTint: '#FAE9E4',
  onDanger: '#FFFFFF',
  backdrop: 'rgba(16, 24, 23, 0.5)',
};

export type Palette = typeof light;

const dark: Palette = {
  page: '#111817',
  card: '#1C2625',
  tint: '#1F3A38',
  pressed: '#2A3634',
  divider: '#2E3A38',
  outline: '#85918E',
  ink: '#F1EEE7',
  softInk: '#B0BBB8',
  primary: '#82D3C8',
  onPrimary: '#07292A',
  danger: '#FFA896',
  dangerTint: '#3E221D',
  onDanger: '#3A0D05',
  backdrop: 'rgba(0, 0, 0, 0.65)',
};

export const palettes = { light, dark };

/** Drawn over the camera picture, so the same in both themes. */
export const stage = {
  limb: '#FFFFFF',
  underStroke: 'rgba(8, 14, 13, 0.55)',
  good: '#4FDC8B',
  off: '#FF9F2E',
  scrim: 'rgba(17, 24, 23, 0.82)',
};
