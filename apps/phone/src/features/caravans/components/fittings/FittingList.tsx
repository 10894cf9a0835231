import { includableKinds, outfitOf, usualFitting, usualFittings } from '@caravan/rules';
import type { Caravan, Fitting } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Plus from 'lucide-react-native/icons/plus';
import Weight from 'lucide-react-native/icons/weight';
import { useState } from 'react';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { SheetHost } from '@/components/sheet/SheetHost';
import { useFittingsInPlans } from '@/hooks/useFittingsInPlans';
import { useFormat } from '@/hooks/useFormat';
import { useKeptWeighing } from '@/hooks/useKeptWeighing';
import { useCaravanRecords } from '@/hooks/useOutfit';
import { useChildRecords } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { changeRecords } from '@/store/records';
import { fittingIcons, useFittingWords } from '../../hooks/useFittingWords';
import { FittingPicker } from './FittingPicker';
import { FittingSheet, type FittingStart } from './FittingSheet';
import { IncludedSheet } from './IncludedSheet';

type OpenSheet = 'picker' | 'included' | { start: FittingStart; opened?: Fitting };

const isIncludable = ({ kind }: FittingStart) => includableKinds.some((other) => other === kind);

/** `add` is an entry of the catalogue that the owner chose in a plan, to which the screen returns. */
export function FittingList({ caravan, add }: { caravan: Caravan; add?: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  useKeptWeighing(caravan);
  const fittings = useChildRecords('fitting', caravan.id);
  const records = useCaravanRecords(caravan);
  const outfit = outfitOf(records);
  const inPlans = useFittingsInPlans(caravan);
  const words = useFittingWords(outfit);

  const edit = (opened: Fitting): OpenSheet => {
    const { id, updatedAt, caravanId, ...start } = opened;
    return { start, opened };
  };
  const [sheet, show] = useState<OpenSheet | undefined>(() => {
    const known = fittings.find(({ catalogueId }) => catalogueId === add);
    const entry = usualFittings.find(({ id }) => id === add);
    if (known) return edit(known);
    return entry && { start: usualFitting(entry, caravan.region, format.language) };
  });

  function close() {
    show(undefined);
    if (add) navigation.goBack();
  }
  // The question comes with the first thing that the empty mass might hold already.
  const asksWhatIsIncluded = (start: FittingStart) =>
    !caravan.included && isIncludable(start) && !fittings.some(isIncludable);
  const addedKg = outfit.fitted.reduce((sum, { massKg }) => sum + massKg, 0);

  return (
    <Screen
      title={t('caravans.fittings.title')}
      subtitle={
        fittings.length === 0
          ? caravan.name
          : t('caravans.fittings.adds', { mass: format.quantity(addedKg, 'mass') })
      }
      footer={
        <Button icon={Plus} label={t('caravans.fittings.add')} onPress={() => show('picker')} />
      }
    >
      {inPlans.items.length > 0 && (
        <Banner
          message={t('caravans.fittings.inPlans', {
            names: [...new Set(inPlans.items.map(({ name }) => name))].join('; '),
          })}
          action={{
            label: t('caravans.fittings.adopt'),
            onPress: () => changeRecords(inPlans.changes()),
          }}
        />
      )}
      {fittings.length === 0 ? (
        <EmptyState
          icon={Cylinder}
          title={t('caravans.fittings.none')}
          message={t('caravans.fittings.noneHelp')}
        />
      ) : (
        <Card>
          {fittings.map((fitting) => (
            <ListRow
              key={fitting.id}
              icon={fittingIcons[fitting.kind]}
              title={fitting.name}
              detail={words.detail(fitting)}
              aside={<AppText variant="strong">{words.mass(fitting)}</AppText>}
              onPress={() => show(edit(fitting))}
            />
          ))}
        </Card>
      )}
      <Card>
        <ListRow
          icon={Weight}
          title={t('caravans.included.title')}
          detail={words.included}
          onPress={() => show('included')}
        />
      </Card>
      {sheet && (
        <SheetHost>
          {sheet === 'picker' && (
            <FittingPicker outfit={outfit} onPick={(start) => show({ start })} onClose={close} />
          )}
          {sheet === 'included' && <IncludedSheet caravan={caravan} onClose={close} />}
          {typeof sheet === 'object' && (
            <FittingSheet
              {...sheet}
              outfit={outfit}
              onSaved={asksWhatIsIncluded(sheet.start) ? () => show('included') : close}
              onClose={close}
            />
          )}
        </SheetHost>
      )}
    </Screen>
  );
}
