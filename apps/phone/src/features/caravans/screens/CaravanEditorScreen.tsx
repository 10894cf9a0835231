import { Screen } from '../../../components/Screen';

export function CaravanEditorScreen() {
  return <Screen title="CaravanEditor" />;
}
