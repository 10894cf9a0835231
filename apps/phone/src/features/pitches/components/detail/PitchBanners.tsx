import { useNavigation } from '@react-navigation/native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { Banner } from '@/components/Banner';
import type { KnownPitch } from '@/hooks/usePitchCache';
import { useTranslation } from '@/hooks/useTranslation';
import { useUserId } from '@/hooks/useUserId';

export function HiddenBanner({ message, isOwn = true }: { message: string; isOwn?: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const seeWhy = {
    label: t('moderation.notices.seeWhy'),
    onPress: () => navigation.navigate('Notices'),
  };
  return (
    <Banner tone="warning" icon={EyeOff} message={message} action={isOwn ? seeWhy : undefined} />
  );
}

export function PitchBanners({ pitch, isStale }: { pitch: KnownPitch; isStale: boolean }) {
  const { t } = useTranslation();
  const isOwn = useUserId() === pitch.creatorId;
  return (
    <>
      {isStale && <Banner tone="warning" icon={CloudOff} message={t('pitches.offline')} />}
      {pitch.hidden && <HiddenBanner message={t('pitch.hidden')} isOwn={isOwn} />}
      {pitch.source === 'sample' && <Banner message={t('pitch.sample')} />}
    </>
  );
}
