import type { Language } from '@intercity/core/contract/common/fields';
import type { NotificationKind } from '@intercity/core/contract/identity/notifications';

export interface NoticeText {
  title: string;
  body: string;
}

/** One kind of notification. Its key and the shape of its facts are stored, so neither may change once released. */
export interface Notice<Facts> {
  key: string;
  kind: NotificationKind;
  /** For news that must also reach a closed app. */
  bySms?: true;
  text: Record<Language, (facts: Facts) => NoticeText>;
}

declare module '../../../kernel/module' {
  interface Module {
    notices?: readonly Notice<never>[];
  }
}
