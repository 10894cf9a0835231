import type { Beeper } from './beeper.service';

const PITCH_HZ = 1760;
const LENGTH_S = 0.07;

export function openBeeper(): Beeper {
  const audio = new AudioContext();
  // Only secure pages have it, and a low battery refuses it. The beep works either way.
  const awake =
    'wakeLock' in navigator ? navigator.wakeLock.request('screen').catch(() => null) : null;
  return {
    beep: () => {
      const tone = new OscillatorNode(audio, { frequency: PITCH_HZ });
      tone.connect(audio.destination);
      tone.start();
      tone.stop(audio.currentTime + LENGTH_S);
    },
    close: () => {
      void audio.close();
      void awake?.then((lock) => lock?.release());
    },
  };
}
