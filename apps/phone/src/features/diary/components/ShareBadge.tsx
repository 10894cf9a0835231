import type { OwnShare } from '@caravan/schema';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Globe from 'lucide-react-native/icons/globe';
import { Badge } from '@/components/Badge';
import { useTranslation } from '@/hooks/useTranslation';

export function ShareBadge({ share }: { share: OwnShare | undefined }) {
  const { t } = useTranslation();
  if (!share) return null;
  return share.hidden ? (
    <Badge tone="warning" icon={EyeOff} label={t('diary.share.hiddenBadge')} />
  ) : (
    <Badge
      tone="accent"
      icon={Globe}
      label={t(share.isOutdated ? 'diary.share.outdatedBadge' : 'diary.share.badge')}
    />
  );
}
