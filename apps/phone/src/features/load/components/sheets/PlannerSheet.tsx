import type { BalancePlan, Recommendation } from '@caravan/rules';
import type { Planner } from '../../hooks/usePlanner';
import { AdviceSheet, BalanceSheet } from './AdviceSheets';
import { CompareSheet } from './CompareSheet';
import { ItemSheet } from './ItemSheet';
import type { OpenSheet, ShowSheet } from './openSheet';
import { PackingListSheet } from './PackingListSheet';
import { KitsSheet, PlanNameSheet } from './PlanNameSheet';
import { PlansSheet } from './PlansSheet';
import { WhySheet } from './WhySheet';
import { ZoneSheet } from './ZoneSheet';

interface Props {
  sheet: OpenSheet;
  show: ShowSheet;
  planner: Planner;
  /** The plan that `advice` was made for. */
  advised: Planner;
  advice: readonly Recommendation[];
  balance?: BalancePlan;
}

export function PlannerSheet({ sheet, advised, advice, balance, ...props }: Props) {
  switch (sheet.kind) {
    case 'zone':
      return <ZoneSheet {...props} zone={sheet.zone} />;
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
    case 'advice':
      return <AdviceSheet {...props} planner={advised} advice={advice} />;
    case 'balance':
      return balance && <BalanceSheet {...props} balance={balance} />;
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
