import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/IconButton';
import { NoCaravan } from '@/components/NoCaravan';
import { NoticesBanner } from '@/components/report/NoticesBanner';
import { Screen } from '@/components/Screen';
import { SyncLine, SyncProblems } from '@/components/SyncStatus';
import { useActiveCaravan } from '@/hooks/useActiveCaravan';
import { useIsWide } from '@/hooks/useIsWide';
import { useTranslation } from '@/hooks/useTranslation';
import { useAppSelector } from '@/store';
import { space } from '@/theme';
import { CaravanCard } from '../components/CaravanCard';
import { DueCard } from '../components/DueCard';
import { TodayCard } from '../components/TodayCard';
import { ToolTiles } from '../components/ToolTiles';

export function HomeScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { caravan } = useActiveCaravan();
  const allLoaded = useAppSelector((state) => state.records.allLoaded);
  const isWide = useIsWide();
  const column = [styles.stack, isWide && styles.column];
  return (
    <Screen
      wide
      title={t('common.appName')}
      actions={
        <IconButton
          icon={Settings}
          label={t('home.settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      <NoticesBanner />
      <SyncProblems />
      <View style={[styles.stack, isWide && styles.columns]}>
        <View style={column}>
          {caravan ? <CaravanCard caravan={caravan} /> : <NoCaravan />}
          {caravan && allLoaded && <TodayCard caravan={caravan} />}
        </View>
        <View style={column}>
          {caravan && <DueCard caravan={caravan} />}
          <ToolTiles />
          <SyncLine />
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.md },
  columns: { flexDirection: 'row' },
  column: { flex: 1 },
});
