import type { Recommendation } from '@caravan/rules';
import { SheetHost } from '@/components/sheet/SheetHost';
import { OutfitSheet } from '../outfit/OutfitSheet';
import { AdviceSheet } from './AdviceSheet';
import { CompareSheet } from './CompareSheet';
import { ItemSheet } from './ItemSheet';
import { OnBoardSheet } from './OnBoardSheet';
import type { OpenSheet, SheetProps } from './openSheet';
import { PackingListSheet } from './PackingListSheet';
import { PlaceSheet } from './PlaceSheet';
import { KitsSheet, PlanNameSheet } from './PlanNameSheet';
import { PlansSheet } from './PlansSheet';
import { StepsSheet } from './StepsSheet';
import { WhySheet } from './WhySheet';

interface Props extends SheetProps {
  sheet: OpenSheet;
  /** The plan that `advice` was made for. */
  advised: SheetProps['planner'];
  advice: readonly Recommendation[];
}

function pageOf({ sheet, advised, advice, ...props }: Props) {
  switch (sheet.kind) {
    case 'place':
      return <PlaceSheet {...props} place={sheet.place} />;
    case 'item': {
      const item = props.planner.items.find(({ id }) => id === sheet.itemId);
      return (
        item && (
          <ItemSheet planner={props.planner} item={item} onClose={() => props.show(sheet.back)} />
        )
      );
    }
    case 'list':
      return <PackingListSheet {...props} />;
    case 'why':
      return <WhySheet {...props} />;
    case 'outfit':
      return <OutfitSheet {...props} />;
    case 'advice':
      return <AdviceSheet {...props} planner={advised} advice={advice} />;
    case 'steps':
      return <StepsSheet {...props} source={sheet.rank ?? 0} />;
    case 'balance':
      return <StepsSheet {...props} source="balance" />;
    case 'onBoard':
      return <OnBoardSheet {...props} />;
    case 'kits':
      return <KitsSheet {...props} />;
    case 'plans':
      return <PlansSheet {...props} />;
    case 'newPlan':
    case 'rename':
      return <PlanNameSheet {...props} isNew={sheet.kind === 'newPlan'} />;
    case 'compare':
      return <CompareSheet {...props} />;
  }
}

export function PlannerSheet(props: Props) {
  const page = pageOf(props);
  return page && <SheetHost>{page}</SheetHost>;
}
