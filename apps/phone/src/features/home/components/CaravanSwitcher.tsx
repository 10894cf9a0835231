import { useNavigation } from '@react-navigation/native';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '@/components/Button';
import { ListRow } from '@/components/ListRow';
import { Sheet } from '@/components/sheet/Sheet';
import { useActiveCaravan } from '@/hooks/useActiveCaravan';
import { useTranslation } from '@/hooks/useTranslation';

export function CaravanSwitcher({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { caravan: active, caravans, activate } = useActiveCaravan();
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
      {caravans.map(({ id, name }) => (
        <ListRow
          key={id}
          role="radio"
          aria-checked={id === active?.id}
          icon={id === active?.id ? CircleCheck : Circle}
          title={name}
          onPress={() => {
            activate(id);
            onClose();
          }}
        />
      ))}
    </Sheet>
  );
}
