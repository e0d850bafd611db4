import { user } from '@intercity/core/contract/identity/accounts';
import { expect, it } from 'vitest';
import conductor from '../../testing/release-1/conductor.json';
import traveller from '../../testing/release-1/traveller.json';
import { readKeptAnswer } from './kept-answers';
import { upgraded } from './records';

const records = [traveller, conductor].flatMap(({ asyncStorage }) => Object.entries(asyncStorage));
const named = (part: string) => records.filter(([key]) => key.includes(part)).map(([, text]) => text);
const [ticket] = named('["/bookings/:id"');

it('all that release 0.1.0 kept is readable: a field that cannot be null needs a line in added-fields.ts', () => {
  const results = [
    ...named('.kept.').map(readKeptAnswer),
    ...named('.user').map((text) => upgraded(user, JSON.parse(text))),
  ];
  const faults = results
    .flatMap(({ error }) => error?.issues ?? [])
    .map(
      ({ path, message }) =>
        `${path
          .filter((step) => typeof step === 'string')
          .slice(-2)
          .join('.')}: ${message}`,
    );
  expect(results.length).toBeGreaterThan(20);
  expect([...new Set(faults)]).toEqual([]);
});

it('an old ticket keeps every value that it had', () => {
  const { journeyId, ...booking } = JSON.parse(ticket).data;
  expect(readKeptAnswer(ticket).answer?.data).toMatchObject(booking);
});

it('a ticket with a word from a newer server still opens', () => {
  expect(readKeptAnswer(ticket.replace('"minibus"', '"train"')).answer?.data).toMatchObject({
    trip: { vehicleKind: 'train' },
  });
});

it.each([
  ['cut short', ticket.slice(0, 200)],
  ['without its trip', ticket.replace('"trip":', '"other":')],
  ['of a call that is no longer kept', ticket.replace('/bookings/:id', '/gone')],
])('a record %s reaches no screen', (_, text) => {
  expect(readKeptAnswer(text).answer).toBeUndefined();
});
