import { Screen } from '../../../components/Screen';

export function MeasureLoadScreen() {
  return <Screen title="MeasureLoad" />;
}
