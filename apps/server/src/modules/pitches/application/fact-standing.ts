import {
  factNames,
  type FactName,
  type FactsChange,
  type PitchDetail,
  type PitchFacts,
} from '@caravan/schema';
import type { FactClaim } from '../infrastructure/fact-claims.repository';
import { readSeason } from '../infrastructure/read-season';

const suggestionsShown = 30;

/** "18 EUR" agrees with "18 eur", and "+39 045 123" with "+39 045123". */
export function agree(fact: FactName, one: FactsChange, other: FactsChange): boolean {
  const plain = ({ [fact]: value = null }: FactsChange) =>
    typeof value === 'string' ? value.toLowerCase().replace(/\s/g, '') : value;
  return plain(one) === plain(other);
}

/**
 * When each fact was last entered or confirmed, and which changes wait for a second person.
 * Claims come newest first, and one that an import has overtaken counts for nothing.
 */
export function standingOf(
  facts: PitchFacts,
  enteredAt: (fact: FactName) => string | undefined,
  claims: readonly FactClaim[],
): Pick<PitchDetail, 'confirmedAt' | 'suggestions'> {
  const confirmedAt: PitchDetail['confirmedAt'] = {};
  for (const fact of factNames.filter((name) => facts[name] !== null)) {
    const agreeing = claims.find((one) => one.fact === fact && agree(fact, one.claim, facts));
    const at = agreeing?.claimedAt ?? enteredAt(fact);
    if (at) confirmedAt[fact] = new Date(at).toISOString();
  }
  const suggestions = claims
    .filter(({ fact, claim, isSuggestion }) => isSuggestion && !agree(fact, claim, facts))
    .slice(0, suggestionsShown)
    .map(({ fact, claim, claimedAt, isOwn }) => ({
      fact,
      change: claim,
      open: claim.season ? readSeason(claim.season) : null,
      suggestedAt: claimedAt.toISOString(),
      isOwn,
    }));
  return { confirmedAt, suggestions };
}
