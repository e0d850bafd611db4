export type { Arabic, French, KeyOf } from '@intercity/core/words/en/types';
