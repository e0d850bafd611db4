type PluralForm = 'zero' | 'one' | 'two' | 'few' | 'many' | 'other';

/** The French texts of an area: the same keys as the English. */
export type French<English> = { [Key in keyof English]: English[Key] extends string ? string : French<English[Key]> };

/** The Arabic texts of an area: the same keys, with all six forms of each plural. */
export type Arabic<English> = {
  [
    Key in keyof English as Key extends `${infer Base}_other` ? `${Base}_${PluralForm}` : Key
  ]: English[Key] extends string ? string : Arabic<English[Key]>;
};

/** "search.filters.title". A plural is named without its suffix. */
export type KeyOf<Texts> = {
  [Key in keyof Texts & string]: Texts[Key] extends string
    ? Key extends `${infer Base}_${'one' | 'other'}`
      ? Base
      : Key
    : `${Key}.${KeyOf<Texts[Key]>}`;
}[keyof Texts & string];
