import { Screen } from '../../../components/Screen';

export function PitchDetailScreen() {
  return <Screen title="PitchDetail" />;
}
