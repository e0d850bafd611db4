import {
  getHandover,
  getHandoverPhoto,
  uploadHandoverPhoto,
  type Handover,
} from '@intercity/core/contract/rental/handover';
import { pickUpRental, returnRental, undoPickUp } from '@intercity/core/contract/rental/rentals';
import { transact, type Scope } from '../../../kernel/context';
import { found } from '../../../lib/refusal';
import { route, type Caller } from '../../../kernel/route';
import type { Module } from '../../../kernel/module';
import { readPhoto, storePhoto } from '../../identity';
import { takeStep } from '../agency/agency-steps.service';
import { handoverOf } from '../rentals/rental-views.service';
import { storedRental } from '../rentals/stored-rental';
import { pickUp, takeBack, undoPickup } from './handover.service';
import { tellOfOverdueVehicles } from './overdue.service';

async function readHandover(scope: Scope, { id, orgId, roles }: Caller, rentalId: string): Promise<Handover> {
  const rental = await storedRental(scope, rentalId);
  found(rental.userId === id || rental.organizationId === orgId || roles.includes('support'));
  return handoverOf(rental);
}

export const handoverModule: Module = {
  dueWork: [tellOfOverdueVehicles],
  routes: [
    route(pickUpRental, (context, { caller, params, body }) =>
      transact(context, (tx) => takeStep(tx, caller, params.id, pickUp(body))),
    ),
    route(undoPickUp, (context, { caller, params }) =>
      transact(context, (tx) => takeStep(tx, caller, params.id, undoPickup)),
    ),
    route(returnRental, (context, { caller, params, body }) =>
      transact(context, (tx) => takeStep(tx, caller, params.id, takeBack(body))),
    ),
    route(getHandover, (context, { caller, params }) => readHandover(context, caller, params.id)),
    route(uploadHandoverPhoto, async (context, { caller, file }) => ({
      id: await storePhoto(context, { agencyId: caller.orgId, isPrivate: true }, file),
    })),
    route(getHandoverPhoto, async (context, { caller, params, query }) => {
      const { pickedUp, returned } = await readHandover(context, caller, params.id);
      found([pickedUp, returned].some((reading) => reading?.photos.includes(params.photoId)));
      return readPhoto(context, params.photoId, query.size);
    }),
  ],
};
