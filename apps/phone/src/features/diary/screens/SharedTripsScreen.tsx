import { Screen } from '../../../components/Screen';

export function SharedTripsScreen() {
  return <Screen title="SharedTrips" />;
}
