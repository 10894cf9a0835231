import { Screen } from '../../../components/Screen';

export function SatelliteScreen() {
  return <Screen title="Satellite" />;
}
