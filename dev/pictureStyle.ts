import type { CSSProperties } from 'react';
import type { CameraFacing } from '../src/services/camera';

/** Shows the whole picture, centred, and as a mirror for the front camera. */
export const pictureStyle = (facing: CameraFacing): CSSProperties => ({
  width: '100%',
  height: '100%',
  objectFit: 'contain',
  transform: facing === 'front' ? 'scaleX(-1)' : undefined,
});
