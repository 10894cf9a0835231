import type { Caravan } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Figure } from '@/components/Figure';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { CaravanSwitcher } from './CaravanSwitcher';

export function CaravanCard({ caravan }: { caravan: Caravan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [isSwitching, setSwitching] = useState(false);
  return (
    <Card testID="active-caravan">
      <Row>
        <View style={{ flex: 1 }}>
          <AppText variant="label" tone="muted">
            {t('home.activeCaravan')}
          </AppText>
          <AppText variant="title">{caravan.name}</AppText>
        </View>
        <IconButton
          icon={Pencil}
          label={t('home.editCaravan')}
          onPress={() => navigation.navigate('CaravanEditor', { caravanId: caravan.id })}
        />
        <IconButton
          icon={ArrowLeftRight}
          label={t('home.switchCaravan')}
          onPress={() => setSwitching(true)}
        />
      </Row>
      <Row wrap spread>
        <Figure
          label={t('home.emptyMass')}
          value={format.quantity(caravan.emptyMassKg, 'mass', 0)}
        />
        <Figure label={t('home.permittedMass')} value={format.quantity(caravan.gvmKg, 'mass', 0)} />
      </Row>
      {isSwitching && <CaravanSwitcher onClose={() => setSwitching(false)} />}
    </Card>
  );
}
