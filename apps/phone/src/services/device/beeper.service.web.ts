import type { Beeper } from './beeper.service';

const PITCH_HZ = 1760;
const LENGTH_S = 0.07;

export function openBeeper(): Beeper {
  const audio = new AudioContext();
  return {
    beep: () => {
      const tone = new OscillatorNode(audio, { frequency: PITCH_HZ });
      tone.connect(audio.destination);
      tone.start();
      tone.stop(audio.currentTime + LENGTH_S);
    },
    close: () => void audio.close(),
  };
}
