import { type Market, marketOf } from '@caravan/rules';
import { doorSides, type PanelSide, panelSides } from '@caravan/schema';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Gauge from 'lucide-react-native/icons/gauge';
import { useWatch } from 'react-hook-form';
import { FormChoice, FormNumber } from '@/components/form/FormFields';
import { deviceMarket, isRegionInDoubt } from '@/hooks/useOutfit';
import { useTranslation } from '@/hooks/useTranslation';
import type { CaravanForm } from '../hooks/useCaravanForm';
import { MarketChoice } from './MarketChoice';
import { Section } from './Section';

interface Props {
  form: CaravanForm;
  onMarket: (market: Market) => void;
}

export function RegionSections({ form, onMarket }: Props) {
  const { t } = useTranslation();
  const [doorSide = 'right', region = 'europe', country = null] = useWatch({
    control: form.control,
    name: ['doorSide', 'region', 'country'],
  });
  const market = marketOf({ region, country }, deviceMarket);
  const sides = (values: readonly PanelSide[]) =>
    values.map((value) => ({ value, label: t(`caravans.sides.${value}`) }));

  return (
    <>
      <Section
        form={form}
        startsOpen={isRegionInDoubt({ region, country })}
        icon={DoorOpen}
        title={t('caravans.sections.sides')}
        detail={`${t(`caravans.market.names.${market}`)} · ${t(`caravans.doorOn.${doorSide}`)}`}
      >
        <MarketChoice value={market} onChange={onMarket} />
        <FormChoice
          form={form}
          name="doorSide"
          label={t('caravans.doorSide')}
          hint={t('caravans.doorHint')}
          options={sides(doorSides)}
        />
        <FormChoice
          form={form}
          name="panelSide"
          label={t('caravans.panelSide')}
          options={sides(panelSides)}
        />
      </Section>

      {market === 'DE' && (
        <Section
          form={form}
          fields={['tyreYear']}
          icon={Gauge}
          title={t('caravans.tempo.title')}
          detail={t('caravans.tempo.detail')}
        >
          <FormChoice
            form={form}
            name="stabiliser"
            label={t('caravans.tempo.stabiliser')}
            options={[
              { value: true, label: t('caravans.answers.yes') },
              { value: false, label: t('caravans.answers.no') },
              { value: null, label: t('caravans.answers.unknown') },
            ]}
          />
          <FormNumber
            form={form}
            name="tyreYear"
            label={t('caravans.tempo.tyreYear')}
            hint={t('caravans.tempo.tyreHint')}
          />
        </Section>
      )}
    </>
  );
}
