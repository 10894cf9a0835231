import { satellites } from '@caravan/rules';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { Choice } from '@/components/Choice';
import { NumberField } from '@/components/form/NumberField';
import { Sheet } from '@/components/sheet/Sheet';
import { useTranslation } from '@/hooks/useTranslation';
import { useSatellite } from '../hooks/useSatellite';

const range = { min: 0, max: 180 };

export function SatelliteSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { orbitalLonDeg, listed, nameAt, choose } = useSatellite();
  const [isOther, setOther] = useState(!listed);
  const [deg, setDeg] = useState(listed ? null : Math.abs(orbitalLonDeg));
  const [side, setSide] = useState(orbitalLonDeg < 0 ? -1 : 1);
  const [isChecked, setChecked] = useState(false);
  const isValid = deg !== null && !Number.isNaN(deg);
  const take = (lon: number) => {
    choose(lon);
    onClose();
  };
  return (
    <Sheet
      title={t('satellite.choose')}
      onClose={onClose}
      footer={
        isOther && (
          <Button
            label={t('satellite.other.use')}
            onPress={() => (isValid ? take(side * deg) : setChecked(true))}
          />
        )
      }
    >
      <Choice
        hideLabel
        label={t('satellite.choose')}
        options={[
          ...satellites.map(({ orbitalLonDeg: value }) => ({ value, label: nameAt(value) })),
          { value: null, label: t('satellite.other.title') },
        ]}
        value={isOther ? null : orbitalLonDeg}
        onChange={(lon) => (lon === null ? setOther(true) : take(lon))}
      />
      {isOther && (
        <>
          <NumberField
            label={t('satellite.other.longitude')}
            symbol="°"
            range={range}
            value={deg}
            error={isChecked && !isValid ? t('satellite.other.needed') : undefined}
            onChange={setDeg}
          />
          <Choice
            hideLabel
            label={t('satellite.other.side')}
            options={[
              { value: -1, label: t('satellite.other.west') },
              { value: 1, label: t('satellite.other.east') },
            ]}
            value={side}
            onChange={setSide}
          />
        </>
      )}
    </Sheet>
  );
}
