import fc from 'fast-check';
import { getCountries, getExampleNumber } from 'libphonenumber-js/mobile';
import examples from 'libphonenumber-js/mobile/examples';
import { describe, expect, it } from 'vitest';
import * as server from './phone-reader';
import * as browser from './phone-reader.web';

describe.each(['readPhone', 'readOfficePhone'] as const)('%s in a browser', (reader) => {
  it('reads a Mauritanian number exactly as the server does', () => {
    const typed = fc
      .tuple(
        fc.constantFrom('', '+222', '00222', '222', '(+222) '),
        fc.stringMatching(/^[1-9]\d{6,8}$/),
        fc.constantFrom('', ' ', '-', '.', '–'),
      )
      .map(([prefix, digits, gap]) => prefix + digits.replace(/\d\d(?=\d)/g, `$&${gap}`));
    const agree = fc.property(typed, (text) => browser[reader](text) === server[reader](text));
    expect(fc.check(agree, { seed: 1, numRuns: 3000 }).counterexample).toBeNull();
    expect(browser[reader]('٣٦ ١٢ ٣٤ ٥٦')).toBe('+22236123456');
  });

  it('lets every country’s numbers reach the server with their meaning', () => {
    const numbers = getCountries().map((country) => getExampleNumber(country, examples).formatInternational());
    for (const typed of [...numbers, '0033 (0)6 12 34 56 78'])
      expect(server[reader](String(browser[reader](typed))), typed).toBe(server[reader](typed));
  });
});
