import { Image } from 'react-native';
import Sound from 'react-native-sound';

/** The chime's length, with time to spare for a slow speaker. */
const RELEASE_AFTER_MS = 2000;

export function playChime(isSpeaking: () => boolean): void {
  const { uri } = Image.resolveAssetSource(require('../../../assets/chime.wav'));
  const sound = new Sound(uri, '', () => {
    sound.play();
    // An interrupted sound never reports its end, and iOS would replay it after a call.
    setTimeout(release, RELEASE_AFTER_MS);
  });

  function release() {
    sound.release();
    // iOS keeps music ducked while our audio is active. A line lets go when it ends.
    if (!isSpeaking()) {
      Sound.setActive(false);
    }
  }
}
