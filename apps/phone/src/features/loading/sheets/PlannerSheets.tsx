import type { BalancePlan, Recommendation } from '@caravan/rules';
import { useImperativeHandle, useState, type Ref } from 'react';
import type { Planner } from '../hooks/usePlanner';
import { AdviceSheet, BalanceSheet } from './AdviceSheets';
import { CompareSheet } from './CompareSheet';
import { ItemSheet } from './ItemSheet';
import type { OpenSheet, ShowSheet } from './open-sheet';
import { PackingListSheet } from './PackingListSheet';
import { KitsSheet, PlanNameSheet } from './PlanNameSheet';
import { PlansSheet } from './PlansSheet';
import { WhySheet } from './WhySheet';
import { ZoneSheet } from './ZoneSheet';

interface Props {
  sheet: OpenSheet;
  show: ShowSheet;
  planner: Planner;
  advice: readonly Recommendation[];
  balance?: BalancePlan;
}

/** Holds which sheet is open, so that opening one does not draw the plan behind it again. */
export function PlannerSheets({
  ref,
  ...props
}: Omit<Props, 'sheet' | 'show'> & { ref: Ref<ShowSheet> }) {
  const [sheet, show] = useState<OpenSheet>();
  useImperativeHandle(ref, () => show as ShowSheet, []);
  return sheet && <PlannerSheet {...props} sheet={sheet} show={show} />;
}

function PlannerSheet({ sheet, advice, balance, ...props }: Props) {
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
      return <AdviceSheet {...props} advice={advice} />;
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
