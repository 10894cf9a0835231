import { caravanFromTemplate, customCaravan } from '@caravan/rules';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import type { ScreenProps } from '@/hooks/screenProps';
import { useRecord } from '@/hooks/useRecords';
import { useTranslation } from '@/hooks/useTranslation';
import { dataOf } from '@/store/records';
import { CaravanEditor } from '../components/CaravanEditor';
import { TemplateList } from '../components/TemplateList';
import type { CaravanStart } from '../hooks/useCaravanForm';

/** A new caravan starts with the choice of a model; an existing one goes straight to its figures. */
export function CaravanEditorScreen({ route }: ScreenProps<'CaravanEditor'>) {
  const { t } = useTranslation();
  const { caravanId } = route.params;
  const stored = useRecord('caravan', caravanId);
  const [start, setStart] = useState<CaravanStart | undefined>(stored && dataOf<'caravan'>(stored));
  if (start) return <CaravanEditor start={start} caravanId={caravanId} />;

  return (
    <Screen
      scroll={false}
      title={t('caravans.newTitle')}
      subtitle={t('caravans.templates.choose')}
      footer={
        <Button
          kind="outline"
          icon={PencilRuler}
          label={t('caravans.templates.custom')}
          onPress={() => setStart(customCaravan('europe'))}
        />
      }
    >
      <TemplateList onChoose={(template) => setStart(caravanFromTemplate(template))} />
    </Screen>
  );
}
