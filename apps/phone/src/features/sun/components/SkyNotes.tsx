import { HIGH_SUN_DEG, isSunUp, sunAtMinute, turnBetween } from '@caravan/rules';
import { Banner } from '@/components/Banner';
import { useFormat } from '@/hooks/useFormat';
import { useTranslation } from '@/hooks/useTranslation';
import type { SunChoices } from '../hooks/useSunChoices';
import type { SunPlan } from '../hooks/useSunPlan';

/** Below this share of the best yield, the better heading is worth naming. */
const NEARLY_BEST = 0.95;

/** Whatever is unusual about this sky, in plain words. */
export function SkyNotes({ plan, choices }: { plan: SunPlan; choices: SunChoices }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { events, solar, targetDeg, targetMinute } = plan;
  const hasDay = events.kind !== 'polarNight';
  const sun = sunAtMinute(plan.day, targetMinute);
  const time = format.clock(targetMinute);
  const noonHour = (Math.round(events.noonMinute / 60) * 60 + 1440) % 1440;

  return (
    <>
      {!choices.isToday && (
        <Banner
          message={t('sun.notes.otherDay', { date: format.date(choices.date) })}
          action={{ label: t('sun.notes.backToToday'), onPress: () => choices.setDate(undefined) }}
        />
      )}
      {hasDay && !isSunUp(sun) && (
        <Banner
          tone="warning"
          message={t('sun.notes.sunDown', { time })}
          action={
            noonHour === targetMinute
              ? undefined
              : {
                  label: t('sun.notes.useNoon', { time: format.clock(noonHour) }),
                  onPress: () => choices.setShadeMinute(noonHour),
                }
          }
        />
      )}
      {events.kind === 'midnightSun' && <Banner message={t('sun.notes.midnightSun')} />}
      {events.noon.elevationDeg > HIGH_SUN_DEG && (
        <Banner message={t(`sun.notes.highSun.${plan.mode}`)} />
      )}
      {hasDay && Math.abs(turnBetween(0, events.noon.azimuthDeg)) < 90 && (
        <Banner message={t('sun.notes.noonInNorth')} />
      )}
      {solar && targetDeg !== null && solar.shareAt(targetDeg) < NEARLY_BEST && (
        <Banner message={t('sun.notes.betterHeading', { deg: solar.bestHeadingDeg })} />
      )}
      {choices.isOffsetGuessed && <Banner tone="warning" message={t('sun.notes.guessedOffset')} />}
    </>
  );
}
