import Calendar from 'lucide-react-native/icons/calendar';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/AppText';
import { DateTrigger } from '@/components/date/DateTrigger';
import { Icon } from '@/components/Icon';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import { radius, size, space, usePalette } from '@/theme';

export function DayButton({ date, onChange }: { date: string; onChange: (day: string) => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { outline } = usePalette();
  return (
    <DateTrigger
      label={t('sun.date')}
      value={date}
      onChange={onChange}
      style={[styles.button, { borderColor: outline }]}
    >
      <Icon glyph={Calendar} size={16} tone="muted" />
      <AppText variant="strong" maxFontSizeMultiplier={1.2}>
        {format.date(date, 'dayAndMonth')}
      </AppText>
    </DateTrigger>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: size.target + 2,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm + 2,
    borderWidth: 1,
    borderRadius: radius.control,
  },
});
