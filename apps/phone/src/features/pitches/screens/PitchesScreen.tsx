import { Screen } from '../../../components/Screen';

export function PitchesScreen() {
  return <Screen title="Pitches" />;
}
