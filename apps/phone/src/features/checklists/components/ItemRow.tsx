import type { ItemTool } from '@caravan/rules';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Ruler from 'lucide-react-native/icons/ruler';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import Scale from 'lucide-react-native/icons/scale';
import { memo } from 'react';
import { CheckRow } from '@/components/CheckRow';
import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { useTranslation } from '@/hooks/useTranslation';

export type ItemAction = 'toggle' | 'edit' | 'up' | 'down' | ItemTool;

const toolIcons = { weigh: Scale, level: Ruler, dish: SatelliteDish };

interface Props {
  text: string;
  tool: ItemTool | undefined;
  index: number;
  isLast: boolean;
  isTicked: boolean;
  isEditing: boolean;
  onAction: (action: ItemAction, index: number) => void;
}

/** Memoised, so that a tick draws one row and not the whole list. */
export const ItemRow = memo(function ItemRow({
  text,
  tool,
  index,
  isLast,
  isTicked,
  isEditing,
  onAction,
}: Props) {
  const { t } = useTranslation();
  if (!isEditing) {
    return (
      <CheckRow
        title={text}
        tone={isTicked ? 'muted' : 'text'}
        checked={isTicked}
        onChange={() => onAction('toggle', index)}
        actions={
          tool && (
            <IconButton
              icon={toolIcons[tool]}
              tone="accent"
              label={t(`checklists.tools.${tool}`)}
              onPress={() => onAction(tool, index)}
            />
          )
        }
      />
    );
  }
  const title = `${index + 1}. ${text}`;
  return (
    <ListRow
      title={title}
      aria-label={`${t('common.edit')}: ${title}`}
      onPress={() => onAction('edit', index)}
      actions={
        <>
          <IconButton
            icon={ChevronUp}
            label={`${t('checklists.moveUp')}: ${text}`}
            disabled={index === 0}
            onPress={() => onAction('up', index)}
          />
          <IconButton
            icon={ChevronDown}
            label={`${t('checklists.moveDown')}: ${text}`}
            disabled={isLast}
            onPress={() => onAction('down', index)}
          />
        </>
      }
    />
  );
});
