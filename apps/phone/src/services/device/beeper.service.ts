import { Image, Platform } from 'react-native';
import Sound from 'react-native-sound';
import beepFile from './beep.wav';

export interface Beeper {
  beep: () => void;
  close: () => void;
}

export function openBeeper(): Beeper {
  // Heard with the silent switch on. Without mixing, Android would stop the user's music for good;
  // with it, iOS would refuse the library's options.
  Sound.setCategory('Playback', Platform.OS === 'android');
  let isClosed = false;
  // The address is a raw resource's name on Android, and a file's URL on iOS.
  const sound: Sound = new Sound(Image.resolveAssetSource(beepFile).uri, undefined, () => {
    // The library ignores a release that comes before the sound has loaded.
    if (isClosed) sound.release();
  });
  return {
    beep: () => void sound.play(),
    close: () => {
      isClosed = true;
      sound.release();
    },
  };
}
