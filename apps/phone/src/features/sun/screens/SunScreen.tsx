import { Screen } from '../../../components/Screen';

export function SunScreen() {
  return <Screen title="Sun" />;
}
