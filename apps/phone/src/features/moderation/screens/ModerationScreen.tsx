import { Screen } from '../../../components/Screen';

export function ModerationScreen() {
  return <Screen title="Moderation" />;
}
