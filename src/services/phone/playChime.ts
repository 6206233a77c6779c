import { Image } from 'react-native';
import Sound from 'react-native-sound';

/** The chime's length, with time to spare for a slow speaker. */
const RELEASE_AFTER_MS = 2000;

export function playChime(): void {
  const { uri } = Image.resolveAssetSource(require('../../../assets/chime.wav'));
  const sound = new Sound(uri, '', () => {
    sound.play();
    // An interrupted sound never reports its end, and iOS would replay it after a call.
    setTimeout(() => sound.release(), RELEASE_AFTER_MS);
  });
}
