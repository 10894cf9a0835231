import { Screen } from '../../../components/Screen';

export function DiaryScreen() {
  return <Screen title="Diary" />;
}
