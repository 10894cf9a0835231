import { Screen } from '../../../components/Screen';

export function MaintenanceScreen() {
  return <Screen title="Maintenance" />;
}
