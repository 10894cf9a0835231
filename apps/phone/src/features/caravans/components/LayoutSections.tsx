import { layouts, type ZoneBasis } from '@caravan/rules';
import { layoutFamilies, type Zone } from '@caravan/schema';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import Ruler from 'lucide-react-native/icons/ruler';
import { FormChoice } from '@/components/form/FormFields';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { CaravanForm } from '../hooks/useCaravanForm';
import { FigureField } from './FigureField';
import { Section } from './Section';
import { ZonePlacer } from './ZonePlacer';

interface Props {
  form: CaravanForm;
  basis: ZoneBasis;
  /** A new custom layout needs its dimensions and zones; a template brings its own. */
  startOpen: boolean;
  onZones: (zones: Zone[]) => void;
}

export function LayoutSections({ form, basis, startOpen, onZones }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <Section
        form={form}
        fields={['lengthMm', 'widthMm']}
        startsOpen={startOpen}
        icon={Ruler}
        title={t('caravans.sections.body')}
        detail={`${format.amount(basis.lengthMm, 'length')} × ${format.quantity(basis.widthMm, 'length')} · ${layouts[basis.layout].name[format.language]}`}
      >
        <FigureField form={form} name="lengthMm" />
        <FigureField form={form} name="widthMm" />
        <FormChoice
          form={form}
          name="axles"
          label={t('caravans.axles')}
          options={[
            { value: 1, label: t('caravans.singleAxle') },
            { value: 2, label: t('caravans.twinAxle') },
          ]}
        />
        <FormChoice
          form={form}
          name="layout"
          label={t('caravans.layout')}
          hint={t('caravans.layoutHint')}
          options={layoutFamilies.map((value) => ({
            value,
            label: layouts[value].name[format.language],
          }))}
        />
      </Section>

      <Section
        form={form}
        fields={['zones']}
        startsOpen={startOpen}
        icon={LayoutGrid}
        title={t('caravans.sections.zones')}
        detail={t('caravans.sections.zonesDetail')}
      >
        <ZonePlacer form={form} basis={basis} onChange={onZones} />
      </Section>
    </>
  );
}
