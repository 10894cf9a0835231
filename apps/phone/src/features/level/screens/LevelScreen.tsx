import { Screen } from '../../../components/Screen';

export function LevelScreen() {
  return <Screen title="Level" />;
}
