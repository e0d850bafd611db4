export type { Arabic, French, KeyOf } from '@intercity/core/words/types';
