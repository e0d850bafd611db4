import { z } from 'zod';

export interface BankilyAccount {
  url: string;
  username: string;
  password: string;
  clientId: string;
}

export interface BankilyTokens {
  current(): Promise<string>;
  /** The bank refused this token, so the next caller gets a new one. */
  discard(token: string): void;
}

const grant = z.object({
  access_token: z.string().min(1),
  expires_in: z.coerce.number(),
  refresh_token: z.string().optional(),
  refresh_expires_in: z.coerce.number().default(0),
});

interface Session {
  token: string;
  usableUntil: number;
  refreshToken: string | undefined;
  renewableUntil: number;
}

const REFUSAL_STATUSES = [400, 401, 403];
const SHARE_OF_LIFETIME_USED = 0.9;

/** One token for all calls, renewed by one request at a time. Lifetimes are the bank's, so they follow real time. */
export function bankilyTokens(account: BankilyAccount, timeoutMs: number): BankilyTokens {
  let session: Session | undefined;
  let renewing: Promise<Session> | undefined;

  async function ask(fields: Record<string, string>): Promise<Session> {
    const until = (seconds: number): number => Date.now() + seconds * 1000 * SHARE_OF_LIFETIME_USED;
    const response = await fetch(`${account.url}/authentification`, {
      method: 'POST',
      body: new URLSearchParams({ ...fields, client_id: account.clientId }),
      redirect: 'error',
      signal: AbortSignal.timeout(timeoutMs),
    });
    const body = await response.text();
    if (REFUSAL_STATUSES.includes(response.status))
      throw new Error(
        `Bankily refused the merchant's credentials (${response.status}). Check BANKILY_USERNAME, BANKILY_PASSWORD and BANKILY_CLIENT_ID.`,
      );
    if (!response.ok) throw new Error(`Bankily answered ${response.status} to the merchant's sign-in`);
    const granted = grant.parse(JSON.parse(body));
    return {
      token: granted.access_token,
      usableUntil: until(granted.expires_in),
      refreshToken: granted.refresh_token,
      renewableUntil: until(granted.refresh_expires_in),
    };
  }

  function renew(): Promise<Session> {
    const signIn = (): Promise<Session> =>
      ask({ grant_type: 'password', username: account.username, password: account.password });
    if (!session?.refreshToken || session.renewableUntil <= Date.now()) return signIn();
    return ask({ grant_type: 'refresh_token', refresh_token: session.refreshToken }).catch(signIn);
  }

  return {
    async current() {
      if (session && session.usableUntil > Date.now()) return session.token;
      renewing ??= renew().finally(() => (renewing = undefined));
      session = await renewing;
      return session.token;
    },
    discard(token) {
      if (session?.token === token) session = { ...session, usableUntil: 0 };
    },
  };
}
