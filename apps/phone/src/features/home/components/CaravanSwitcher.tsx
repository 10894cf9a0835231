import { findTemplate, templateName } from '@caravan/rules';
import type { Caravan } from '@caravan/schema';
import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/sheet/Sheet';
import { distinctName, useActiveCaravan } from '@/hooks/useActiveCaravan';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';

export function CaravanSwitcher({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { caravan: active, caravans, activate } = useActiveCaravan();
  const format = useFormat();
  function detailOf({ templateId, name, gvmKg }: Caravan): string {
    const template = findTemplate(templateId);
    const model = template && templateName(template, format.language);
    const plated = format.quantity(gvmKg, 'mass', 0);
    return model && model !== name ? `${model} · ${plated}` : plated;
  }
  const addCaravan = () => {
    onClose();
    navigation.navigate('CaravanEditor', {});
  };
  return (
    <Sheet
      title={t('home.yourCaravans')}
      onClose={onClose}
      footer={
        <Button kind="outline" icon={Plus} label={t('home.addCaravan')} onPress={addCaravan} />
      }
    >
      {caravans.map((caravan) => (
        <ListRow
          key={caravan.id}
          role="radio"
          aria-checked={caravan === active}
          icon={caravan === active ? CircleCheck : Circle}
          title={distinctName(caravan, caravans)}
          detail={detailOf(caravan)}
          onPress={() => {
            activate(caravan.id);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
