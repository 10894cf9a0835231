import {
  caravanFromTemplate,
  customCaravan,
  findTemplate,
  inMarket,
  templateName,
} from '@caravan/rules';
import { useState } from 'react';
import type { ScreenProps } from '@/hooks/screenProps';
import { useFormat } from '@/hooks/useFormat';
import { useRecord } from '@/hooks/useRecords';
import { dataOf } from '@/store/records';
import { CaravanEditor } from '../components/CaravanEditor';
import { ModelChooser } from '../components/ModelChooser';

/** A new caravan starts with its region and model; an existing one goes straight to its figures. */
export function CaravanEditorScreen({ route }: ScreenProps<'CaravanEditor'>) {
  const { caravanId, chosen } = route.params;
  const { language } = useFormat();
  // The form stays open if another device deletes the caravan, and asks when it is saved.
  const [opened] = useState(useRecord('caravan', caravanId));
  if (opened) return <CaravanEditor start={dataOf<'caravan'>(opened)} opened={opened} />;
  if (!chosen) return <ModelChooser />;

  const template = findTemplate(chosen.templateId);
  if (!template) return <CaravanEditor start={customCaravan(chosen.market)} />;
  const start = inMarket(caravanFromTemplate(template), chosen.market);
  return <CaravanEditor start={{ ...start, name: templateName(template, language) }} />;
}
