import { Screen } from '../../../components/Screen';

export function AddPitchScreen() {
  return <Screen title="AddPitch" />;
}
