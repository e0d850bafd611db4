import type { Tokens, User } from '@intercity/core/contract/identity/accounts';
import type { Language } from '@intercity/core/contract/common/fields';
import type { BrowserContextOptions } from '@playwright/test';

/** What the web app has stored once a user has chosen a language and signed in. */
export function storedSession(
  origin: string,
  { tokens, user }: { tokens: Tokens; user: User },
  chosen: Language,
): BrowserContextOptions['storageState'] {
  const records = { tokens, user, language: { state: { chosen }, version: 0 } };
  const localStorage = Object.entries(records).map(([name, value]) => ({
    name: `intercity.${name}`,
    value: JSON.stringify(value),
  }));
  return { cookies: [], origins: [{ origin, localStorage }] };
}
