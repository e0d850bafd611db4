import { expect, it } from 'vitest';
import { compact, tidyLine } from './text';

it('free text keeps the joiners that shape it, and loses those that would pass for text', () => {
  expect(tidyLine(' \u200f👨\u200d💻 \n  می\u200cروم ')).toBe('👨\u200d💻 می\u200cروم');
  expect(tidyLine('\u200d \u200c')).toBe('');
  expect(compact('٣٦\u200c ١٢\u200d')).toBe('3612');
});
