import type { Pitch, PitchType } from '@caravan/schema';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Photo } from '@/components/photos/Photo';
import { radius } from '@/theme';
import { sceneColours, sceneSubject } from '@/theme/sceneColours';

const side = 68;

const subjects: Record<PitchType, string> = {
  campsite: 'M18 56 34 30l16 26H39l-5-11-5 11z',
  aire: 'M16 52V42q0-7 7-7h19q8 0 8 9v6h7v2H36a5 5 0 0 0-10 0zM21 40v5h10v-5zM38 40v10h6V40zM31 49.5a3 3 0 1 0 .01 0z',
  free: 'M27 28l9 14h-4l7 11H29v5h-4v-5H15l7-11h-4zM46 38l8 15h-6v5h-3v-5h-3l-2-4z',
};

const Scene = memo(function Scene({ type, variant }: { type: PitchType; variant: number }) {
  const { sky, sun, far, near } = sceneColours[variant] ?? sceneColours[0];
  return (
    <View aria-hidden style={[styles.picture, { backgroundColor: sky }]}>
      <Svg width={side} height={side}>
        <Circle cx={variant % 2 ? 16 : 52} cy={15} r={7} fill={sun} />
        <Path d="M0 38 15 25l14 11 16-14 23 17v29H0z" fill={far} />
        <Path d="M0 46q20-9 38-4t30-1v27H0z" fill={near} />
        <Path d={subjects[type]} fill={sceneSubject} fillRule="evenodd" />
      </Svg>
    </View>
  );
});

/** The pitch's first photo, or a drawing of its type. */
export function PitchPicture({ pitch }: { pitch: Pitch }) {
  const [photoKey] = pitch.photoKeys;
  return photoKey ? (
    <Photo photoKey={photoKey} style={styles.picture} />
  ) : (
    <Scene type={pitch.type} variant={parseInt(pitch.id.slice(-2), 16) % sceneColours.length} />
  );
}

const styles = StyleSheet.create({
  picture: { width: side, height: side, borderRadius: radius.chip, overflow: 'hidden' },
});
