import { Screen } from '../../../components/Screen';

export function ChecklistsScreen() {
  return <Screen title="Checklists" />;
}
