import type { Party } from '@intercity/core/contract/transport/party';
import { headcountOf } from '@intercity/core/rules/transport/party';
import { useFormat } from '@/lib/i18n/format';
import { useT } from '@/lib/i18n/language';

/** "3 passengers", or "2 adults, 1 child" when not all are adults. */
export function usePartyName(party: Party): string {
  const t = useT();
  const format = useFormat();
  const headcount = headcountOf(party);
  if (headcount.children + headcount.infants === 0) return t('common.passengers', { count: party.pax });
  const ages = (['adults', 'children', 'infants'] as const).filter((age) => headcount[age] > 0);
  return format.list(ages.map((age) => t(`search.party.${age}`, { count: headcount[age] }).replace(' ', '\u00a0')));
}
