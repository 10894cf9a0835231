import { type CaravanTemplate, findTemplate, templateName, type ZoneBasis } from '@caravan/rules';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FormText } from '@/components/form/FormFields';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/sheet/Sheet';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { CaravanForm } from '../hooks/useCaravanForm';
import { LayoutThumbnail } from './LayoutThumbnail';
import { TemplateList } from './TemplateList';

interface Props {
  form: CaravanForm;
  basis: ZoneBasis;
  /** Null keeps the figures and drops the model. */
  onChoose: (template: CaravanTemplate | null) => void;
}

export function ModelCard({ form, basis, onChoose }: Props) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const [isChoosing, setChoosing] = useState(false);
  const [templateId = null, doorSide = 'right', region = 'europe'] = useWatch({
    control: form.control,
    name: ['templateId', 'doorSide', 'region'],
  });
  const template = findTemplate(templateId);
  const choose = (chosen: CaravanTemplate | null) => {
    setChoosing(false);
    onChoose(chosen);
  };
  return (
    <Card>
      <ListRow
        title={template ? templateName(template, language) : t('caravans.templates.custom')}
        tone="accent"
        detail={t('caravans.templates.change')}
        aside={<LayoutThumbnail shape={{ ...basis, doorSide }} />}
        onPress={() => setChoosing(true)}
      />
      <FormText form={form} name="name" label={t('caravans.name')} maxLength={60} />
      {isChoosing && (
        <Sheet
          tall
          title={t('caravans.templates.change')}
          subtitle={t('caravans.templates.replaces')}
          onClose={() => setChoosing(false)}
          footer={
            template && (
              <Button
                kind="outline"
                label={t('caravans.templates.custom')}
                onPress={() => choose(null)}
              />
            )
          }
        >
          <TemplateList region={region} onChoose={choose} />
        </Sheet>
      )}
    </Card>
  );
}
