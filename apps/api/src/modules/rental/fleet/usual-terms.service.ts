import type { ParsedRequestOf } from '@intercity/core/contract/common/call';
import type { Terms } from '@intercity/core/contract/rental/terms';
import type { editUsualTerms } from '@intercity/core/contract/rental/vehicles';
import { followUsualTerms, withTermChanges } from '@intercity/core/rules/rental/terms';
import type { Scope, Tx } from '../../../kernel/context';
import type { Staff } from '../../../kernel/route';
import { recordStaffAction } from '../../identity';

export async function usualTermsOf({ db }: Scope, agencyId: string): Promise<{ terms: Terms }> {
  const usual = await db.maybe<{ terms: Terms }>(`SELECT terms FROM usual_terms WHERE agency_id = $1`, [agencyId]);
  return usual ?? { terms: {} };
}

async function passOnToFleet({ db }: Tx, agencyId: string, former: Terms, usual: Terms): Promise<void> {
  const fleet = await db.many<{ id: string; terms: Terms }>(
    `SELECT id, terms FROM vehicles WHERE agency_id = $1 ORDER BY id FOR NO KEY UPDATE`,
    [agencyId],
  );
  await db.run(
    `UPDATE vehicles v SET terms = new.terms FROM jsonb_to_recordset($1) AS new (id uuid, terms jsonb)
     WHERE v.id = new.id AND v.terms <> new.terms`,
    [JSON.stringify(fleet.map(({ id, terms }) => ({ id, terms: followUsualTerms(terms, former, usual) })))],
  );
}

export async function changeUsualTerms(
  tx: Tx,
  staff: Pick<Staff, 'id' | 'orgId'>,
  changes: ParsedRequestOf<typeof editUsualTerms>['body'],
): Promise<{ terms: Terms }> {
  // The update changes nothing, and locks the row against a colleague's save.
  const former = await tx.db.one<{ terms: Terms }>(
    `INSERT INTO usual_terms (agency_id, terms) VALUES ($1, '{}')
     ON CONFLICT (agency_id) DO UPDATE SET terms = usual_terms.terms RETURNING terms`,
    [staff.orgId],
  );
  const terms = withTermChanges(former.terms, changes.terms);
  await tx.db.run(`UPDATE usual_terms SET terms = $2 WHERE agency_id = $1`, [staff.orgId, JSON.stringify(terms)]);
  if (changes.applyToFleet) await passOnToFleet(tx, staff.orgId, former.terms, terms);
  await recordStaffAction(tx, staff.id, 'organization.usual_terms', staff.orgId, changes);
  return { terms };
}
