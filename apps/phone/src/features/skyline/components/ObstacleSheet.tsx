import { useState } from 'react';
import { Button } from '@/components/Button';
import { obstacleSchema, type SkylinePart } from '@/components/dial/useSkyline';
import { NumberField } from '@/components/form/NumberField';
import { Sheet } from '@/components/sheet/Sheet';
import { useTranslation } from '@/hooks/useTranslation';
import { KindChoice } from './KindChoice';

const angles = ['fromDeg', 'toDeg', 'heightDeg'] as const;
type Draft = Pick<SkylinePart, 'kind'> & Record<(typeof angles)[number], number | null>;

interface Props {
  initial: Draft;
  onSave: (part: SkylinePart) => void;
  onClose: () => void;
}

/** An obstacle by its figures: to correct one, or to enter it with neither compass nor drawing. */
export function ObstacleSheet({ initial, onSave, onClose }: Props) {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(initial);
  const [isChecked, setChecked] = useState(false);
  const hasNoWidth = draft.fromDeg === draft.toDeg;
  const errorOf = (name: (typeof angles)[number]) => {
    if (!obstacleSchema.shape[name].safeParse(draft[name]).success) return t('skyline.needsAngle');
    return name === 'toDeg' && hasNoWidth ? t('skyline.needsWidth') : undefined;
  };
  const save = () => {
    const { data } = obstacleSchema.safeParse(draft);
    if (!data || hasNoWidth) return setChecked(true);
    onSave(data);
    onClose();
  };
  return (
    <Sheet
      title={t('skyline.angles')}
      subtitle={t('skyline.anglesHint')}
      dirty={draft.kind !== initial.kind || angles.some((name) => draft[name] !== initial[name])}
      onClose={onClose}
      footer={<Button label={t('common.save')} onPress={save} />}
    >
      <KindChoice value={draft.kind} onChange={(kind) => setDraft({ ...draft, kind })} />
      {angles.map((name) => (
        <NumberField
          key={name}
          label={t(`skyline.${name}`)}
          symbol="°"
          range={{
            min: obstacleSchema.shape[name].minValue ?? 0,
            max: obstacleSchema.shape[name].maxValue ?? 0,
            integer: true,
          }}
          value={draft[name]}
          error={isChecked ? errorOf(name) : undefined}
          onChange={(deg) => setDraft({ ...draft, [name]: deg })}
        />
      ))}
    </Sheet>
  );
}
