import { Screen } from '../../../components/Screen';

export function LoadPlannerScreen() {
  return <Screen title="LoadPlanner" />;
}
