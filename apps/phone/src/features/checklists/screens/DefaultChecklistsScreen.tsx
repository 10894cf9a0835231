import { Screen } from '../../../components/Screen';

export function DefaultChecklistsScreen() {
  return <Screen title="DefaultChecklists" />;
}
