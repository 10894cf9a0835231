import { outfitOf } from '@caravan/rules';
import type { Caravan } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import Car from 'lucide-react-native/icons/car';
import Cylinder from 'lucide-react-native/icons/cylinder';
import Pencil from 'lucide-react-native/icons/pencil';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/AppText';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Row';
import { distinctName, useActiveCaravan } from '@/hooks/useActiveCaravan';
import { useFormat } from '@/hooks/useFormat';
import { isRegionInDoubt, useCaravanRecords } from '@/hooks/useOutfit';
import { useTranslation } from '@/hooks/useTranslation';
import { space } from '@/theme';
import { CaravanSwitcher } from './CaravanSwitcher';

const links = [
  { route: 'Fittings', icon: Cylinder, label: 'caravans.links.fittings' },
  { route: 'Cars', icon: Car, label: 'caravans.links.cars' },
  { route: 'MeasureLoad', icon: Scale, label: 'caravans.links.weigh' },
] as const;

export function CaravanCard({ caravan }: { caravan: Caravan }) {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const [isSwitching, setSwitching] = useState(false);
  const { caravans } = useActiveCaravan();
  const { emptyMassKg } = outfitOf(useCaravanRecords(caravan));
  const edit = () => navigation.navigate('CaravanEditor', { caravanId: caravan.id });
  return (
    <Card testID="active-caravan">
      <Row>
        <View style={styles.name}>
          <AppText variant="heading">{distinctName(caravan, caravans)}</AppText>
          <AppText variant="caption" tone="muted">
            {t('home.masses', {
              empty: format.quantity(emptyMassKg, 'mass', 0),
              permitted: format.quantity(caravan.gvmKg, 'mass', 0),
            })}
          </AppText>
        </View>
        <IconButton icon={Pencil} label={t('home.editCaravan')} onPress={edit} />
        <IconButton
          icon={ArrowLeftRight}
          label={t('home.switchCaravan')}
          onPress={() => setSwitching(true)}
        />
      </Row>
      {isRegionInDoubt(caravan) && (
        <Banner
          tone="warning"
          message={t('caravans.market.doubt')}
          action={{ label: t('caravans.market.check'), onPress: edit }}
        />
      )}
      <Row wrap>
        {links.map(({ route, icon, label }) => (
          <Button
            key={route}
            testID={`link-${route}`}
            compact
            kind="outline"
            icon={icon}
            label={t(label)}
            style={styles.link}
            onPress={() => navigation.navigate(route, { caravanId: caravan.id })}
          />
        ))}
      </Row>
      {isSwitching && <CaravanSwitcher onClose={() => setSwitching(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  link: { flexGrow: 1, paddingHorizontal: space.sm },
});
