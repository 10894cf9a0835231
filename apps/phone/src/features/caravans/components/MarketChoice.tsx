import { type Market, marketNames, markets, tongueShares } from '@caravan/rules';
import { Choice } from '@/components/Choice';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

interface Props {
  value: Market;
  onChange: (market: Market) => void;
}

export function MarketChoice({ value, onChange }: Props) {
  const { t } = useTranslation();
  const least = useFormat().number(100 * tongueShares[markets[value].region].least);
  return (
    <Choice
      label={t('caravans.market.question')}
      hint={t('caravans.market.hint', { least })}
      options={marketNames.map((market) => ({
        value: market,
        label: t(`caravans.market.names.${market}`),
      }))}
      value={value}
      onChange={onChange}
    />
  );
}
