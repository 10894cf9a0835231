import { nextStay, openTrip } from '@caravan/rules';
import { checklistNames, type Caravan, type ChecklistName } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import BookOpen from 'lucide-react-native/icons/book-open';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPin from 'lucide-react-native/icons/map-pin';
import Navigation from 'lucide-react-native/icons/navigation';
import Weight from 'lucide-react-native/icons/weight';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { useChecklist, useOpenList } from '@/hooks/useChecklist';
import { useFormat } from '@/hooks/useFormat';
import { useHandOver } from '@/hooks/useHandOver';
import { useLoadWords } from '@/hooks/useLoadWords';
import { useOpenPlan } from '@/hooks/useOpenPlan';
import { usePlanLoads } from '@/hooks/useOutfit';
import { useChildRecords, useRecords } from '@/hooks/useRecords';
import { useToday } from '@/hooks/useToday';
import { useTranslation } from '@/hooks/useTranslation';
import { calendarDay } from '@/services/device/calendar';
import { useAppSelector } from '@/store';
import { space } from '@/theme';

const verdictTones = { green: 'good', amber: 'warning', red: 'bad' } as const;

/** How things stand, each line leading to its tool. A line with nothing to say is left out. */
export function TodayCard({ caravan }: { caravan: Caravan }) {
  const { t } = useTranslation();
  const runs = useRecords('checklistRun');
  return (
    <Card testID="today" style={styles.card}>
      <AppText variant="label" tone="muted" role="heading">
        {t('home.today.title')}
      </AppText>
      <LoadLines caravan={caravan} />
      {checklistNames
        .filter((list) => runs.some((run) => run.list === list))
        .map((list) => (
          <ChecklistLine key={list} list={list} />
        ))}
      <StopLine />
      <TripLine />
    </Card>
  );
}

/** The verdict, and what a new owner does next. */
function LoadLines({ caravan }: { caravan: Caravan }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const words = useLoadWords();
  const { openPlan } = useOpenPlan(caravan.id);
  const loadOf = usePlanLoads(caravan);
  const hasTasks = useChildRecords('maintenanceTask', caravan.id).length > 0;
  const hasSetOff = useRecords('checklistRun').length + useRecords('trip').length > 0;
  const { caravan: outfit, items, load } = loadOf(openPlan);
  const { status, guessed, text } = words.verdict(outfit, load);
  const openLoad = () => navigation.navigate('Tabs', { screen: 'Load' });

  const steps = [
    { name: 'pack', isDone: items.length > 0, open: openLoad },
    {
      name: 'tasks',
      isDone: hasTasks || hasSetOff,
      open: () => navigation.navigate('Maintenance'),
    },
    { name: 'leave', isDone: hasSetOff, open: () => navigation.navigate('Checklists') },
  ] as const;
  const step = steps.find(({ isDone }) => !isDone);

  return (
    <>
      {(items.length > 0 || status === 'red') && (
        <ListRow
          icon={Weight}
          // A guess is never shown as good.
          tone={guessed && status === 'green' ? undefined : verdictTones[status]}
          title={text}
          detail={[openPlan?.name, `${words.tongueTerm(outfit)} ${words.tongue(outfit, load)}`]
            .filter(Boolean)
            .join(' · ')}
          onPress={openLoad}
        />
      )}
      {step && (
        <ListRow
          icon={ArrowRight}
          title={t(`home.next.${step.name}.title`)}
          detail={t(`home.next.${step.name}.detail`)}
          onPress={step.open}
        />
      )}
    </>
  );
}

/** A run under way, or one that was finished today. */
function ChecklistLine({ list }: { list: ChecklistName }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const [, openList] = useOpenList();
  const { run, kind, asked, done } = useChecklist(list);
  const isComplete = done === asked.length;
  const isOld = run && calendarDay(new Date(run.completedAt ?? run.startedAt)) !== today;
  if (done === 0 || (isComplete && isOld)) return null;

  const progress = t('checklists.progressValue', { done, total: asked.length });
  return (
    <ListRow
      icon={ListChecks}
      iconTone={isComplete ? 'good' : 'accent'}
      title={`${t(`checklists.lists.${list}`)}: ${progress}`}
      detail={t(`checklists.kinds.${kind}`)}
      onPress={() => {
        openList(list);
        navigation.navigate('Checklists');
      }}
    />
  );
}

function StopLine() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const { navigate } = useHandOver();
  const stay = nextStay(useRecords('plannedStay'), useToday());
  // The directory's copy has any correction made since the stay was planned.
  const pitch = useAppSelector((state) => stay && state.pitches.rows[stay.pitchId]);
  if (!stay) return null;

  const place = pitch ?? stay;
  return (
    <ListRow
      icon={MapPin}
      title={place.name}
      detail={t('home.today.nextStop', { date: format.date(stay.arrival, 'dayAndMonth') })}
      onPress={() => navigation.navigate('PitchDetail', { pitchId: stay.pitchId })}
      actions={
        <Button
          compact
          kind="outline"
          icon={Navigation}
          label={t('home.today.navigate')}
          onPress={() => navigate(place)}
        />
      }
    />
  );
}

function TripLine() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const trip = openTrip(useRecords('trip'), useToday());
  if (!trip) return null;
  return (
    <ListRow
      icon={BookOpen}
      title={trip.title}
      detail={t('home.today.tripSince', { date: format.date(trip.startDate) })}
      onPress={() => navigation.navigate('Trip', { tripId: trip.id })}
    />
  );
}

const styles = StyleSheet.create({ card: { gap: 0, paddingBottom: space.sm } });
