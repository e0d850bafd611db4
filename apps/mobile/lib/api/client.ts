import type { Call, RequestOf, ResponseOf } from '@intercity/core/contract/common/call';
import { updateMe } from '@intercity/core/contract/identity/accounts';
import type { AxiosRequestConfig, AxiosResponse } from 'axios';
import { checkConnection, markOnline } from './online';
import { refreshTokens } from './refresh';
import { askToSignIn, isSignedIn } from '../session/sign-in-request';
import { useSession } from '../session/store';
import { API_URL } from './address';
import { ApiError, hasCode } from './api-error';
import { filePart, type LocalFile } from './file-part';
import { pathOf, send, type Parts } from './transport';

export interface CallOptions {
  idempotencyKey?: string;
  signal?: AbortSignal;
  /** Asks with the last ETag, so that an unchanged answer costs a 304. */
  conditional?: boolean;
  /** For a call with `upload`. */
  file?: LocalFile;
  /** From 0 to 1, while the file is sent. */
  onProgress?: (share: number) => void;
}

const FILE_TIMEOUT_MS = 180_000;
const lastAnswers = new Map<string, { url: string; etag: string; data: unknown }>();

async function uploadConfig(
  field: string,
  file: LocalFile,
  { body }: Parts,
  { onProgress }: CallOptions,
): Promise<AxiosRequestConfig> {
  const data = new FormData();
  for (const [name, value] of Object.entries(body ?? {})) if (value !== undefined) data.append(name, String(value));
  data.append(field, await filePart(file));
  return {
    data,
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: FILE_TIMEOUT_MS,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  };
}

async function sendAsUser(call: Call, parts: Parts, config: AxiosRequestConfig): Promise<AxiosResponse> {
  const { tokens, user } = useSession.getState();
  if (call.access === 'public' || (call.access === 'optional' && !tokens)) return send(call, parts, config);
  if (!tokens) throw new ApiError(user ? 'session_ended' : 'unauthenticated', 401);
  const sendWith = async (token: string): Promise<AxiosResponse> => {
    const headers = { ...config.headers, Authorization: `Bearer ${token}` };
    const response = await send(call, parts, { ...config, headers });
    // It must not reach the next user's storage.
    if (useSession.getState().user?.id !== user?.id) throw new ApiError('session_ended', 401);
    return response;
  };
  try {
    return await sendWith(tokens.accessToken);
  } catch (error) {
    if (!hasCode(error, 'unauthenticated') || useSession.getState().user?.id !== user?.id) throw error;
  }
  return refreshTokens(tokens).then(
    ({ accessToken }) => sendWith(accessToken),
    (error: unknown) => {
      if (call.access === 'optional' && hasCode(error, 'session_ended')) return send(call, parts, config);
      throw error;
    },
  );
}

function waitsForSignIn(call: Call): boolean {
  // Giving a name is itself the last step of signing in.
  const isTravellersWrite = call.method !== 'GET' && call.access === 'signed_in' && call !== updateMe;
  return isTravellersWrite && !isSignedIn() && !useSession.getState().endedBy;
}

/** Makes a call of the contract. It fails with an `ApiError`. A write with no session first waits for a sign-in. */
export async function api<C extends Call>(
  call: C,
  request: RequestOf<C>,
  options: CallOptions = {},
): Promise<ResponseOf<C>> {
  if (waitsForSignIn(call) && !(await askToSignIn())) throw new ApiError('unauthenticated', 401);
  const parts = request as Parts;
  const url = `${useSession.getState().user?.id} ${pathOf(call, parts)}`;
  const remembered = options.conditional ? lastAnswers.get(call.path) : undefined;
  const last = remembered?.url === url ? remembered : undefined;
  const upload = call.upload && options.file ? await uploadConfig(call.upload, options.file, parts, options) : {};
  const headers = { ...upload.headers, 'Idempotency-Key': options.idempotencyKey, 'If-None-Match': last?.etag };
  try {
    const response = await sendAsUser(call, parts, {
      ...upload,
      headers,
      signal: options.signal,
      // With 'json', axios leaves other text as it is, and a refusal keeps its code.
      responseType: call.mediaType?.startsWith('image/') ? 'blob' : 'json',
      ...(call.mediaType && { timeout: FILE_TIMEOUT_MS }),
    });
    markOnline();
    if (response.status === 304 && last) return last.data as ResponseOf<C>;
    const etag: unknown = response.headers.etag;
    if (options.conditional && typeof etag === 'string') lastAnswers.set(call.path, { url, etag, data: response.data });
    return response.data as ResponseOf<C>;
  } catch (error) {
    if (hasCode(error, 'network')) checkConnection();
    throw error;
  }
}

/** The full address of a path that the server gave, such as a photo's. */
export function absoluteUrl(path: string): string {
  return path.startsWith('/') ? API_URL + path : path;
}
