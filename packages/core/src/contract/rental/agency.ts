import * as z from 'zod';
import { defineCall } from '../common/call';
import { instantInput, lineInput, phoneInput } from '../common/fields';
import { rental, requestRental } from './rentals';

export const getAgencyDay = defineCall({
  summary: 'Today’s work: vehicles that are overdue, due back or to hand over, and cash to give back',
  method: 'GET',
  path: '/agency/today',
  access: ['agency_staff'],
  level: 'clerk',
  response: z.object({
    overdue: z.array(rental),
    returns: z.array(rental),
    pickups: z.array(rental),
    cashBack: z.array(rental),
  }),
});

export const rentAtCounter = defineCall({
  summary: 'Rent a vehicle to a walk-in customer, for cash and with no notice',
  method: 'POST',
  path: '/agency/rentals',
  access: ['agency_staff'],
  level: 'clerk',
  body: requestRental.body.omit({ fromOrderId: true, usePoints: true }).extend({
    /** Left out, it starts now. */
    start: instantInput.optional(),
    name: lineInput(80),
    phone: phoneInput.optional(),
  }),
  response: rental,
  status: 201,
});
