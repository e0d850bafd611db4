import { expect, it } from 'vitest';
import { readSeats } from './counter';

it.each([
  ['3b, ٣A  10 a', ['3A', '3B', '10A'], ''],
  ['3A3B 3a', ['3A', '3B'], ''],
  ['1 2A', ['2A'], '1'],
  ['3A A3', [], '3AA3'],
  [' ', [], ''],
])('a clerk who types "%s" gets %j', (typed, seats, unread) => {
  expect(readSeats(typed)).toEqual({ seats, unread });
});
