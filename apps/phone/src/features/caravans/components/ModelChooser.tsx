import { type Market, marketOf, markets } from '@caravan/rules';
import { settingsId, unitSystems } from '@caravan/schema';
import { StackActions, useNavigation } from '@react-navigation/native';
import PencilRuler from 'lucide-react-native/icons/pencil-ruler';
import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Choice } from '@/components/Choice';
import { Screen } from '@/components/Screen';
import { useActiveCaravan } from '@/hooks/useActiveCaravan';
import { deviceMarket } from '@/hooks/useOutfit';
import { changeSettings, useSettings } from '@/hooks/useSettings';
import { useTranslation } from '@/hooks/useTranslation';
import { seedRecords } from '@/store/records';
import { space } from '@/theme';
import { MarketChoice } from './MarketChoice';
import { TemplateList } from './TemplateList';

/** The first step of the set-up. The figures open on top of it, so that Back returns here. */
export function ModelChooser() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { units } = useSettings();
  const { caravan: other } = useActiveCaravan();
  const [market, setMarket] = useState(other ? marketOf(other, deviceMarket) : deviceMarket);

  // As a seed, the proposal never overrules units that were chosen, here or on another device.
  useEffect(() => {
    const proposed = markets[deviceMarket].units;
    if (!other && proposed !== 'metric')
      seedRecords([{ type: 'settings', id: settingsId, data: { units: proposed } }]);
  }, [other]);

  function chooseMarket(next: Market) {
    if (markets[next].units !== markets[market].units)
      changeSettings({ units: markets[next].units });
    setMarket(next);
  }
  const chooseModel = (templateId: string | null) =>
    navigation.dispatch(StackActions.push('CaravanEditor', { chosen: { templateId, market } }));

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
          onPress={() => chooseModel(null)}
        />
      }
    >
      <TemplateList
        region={markets[market].region}
        onChoose={({ id }) => chooseModel(id)}
        header={
          <Card style={styles.questions}>
            <MarketChoice value={market} onChange={chooseMarket} />
            <Choice
              hideLabel
              label={t('settings.units')}
              options={unitSystems.map((value) => ({ value, label: t(`caravans.units.${value}`) }))}
              value={units}
              onChange={(value) => changeSettings({ units: value })}
            />
          </Card>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ questions: { gap: space.md, marginBottom: space.sm } });
