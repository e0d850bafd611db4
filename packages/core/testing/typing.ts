import fc from 'fast-check';

/** The same digits as a person might type or paste them: in any of three scripts, with spaces and direction marks. */
export function asTyped(text: string): fc.Arbitrary<string> {
  const zero = fc.constantFrom(0x30, 0x660, 0x6f0);
  const noise = fc.constantFrom('', '', ' ', '\u00a0', '\u202f', '\u200e', '\u200f', '\u2066');
  const letters = Array.from(text, (letter) =>
    fc
      .tuple(noise, zero)
      .map(([before, base]) => before + (/\d/.test(letter) ? String.fromCharCode(base + Number(letter)) : letter)),
  );
  return fc.tuple(...letters).map((parts) => parts.join(''));
}
