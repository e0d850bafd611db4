import type { Call } from '@intercity/core/contract/common/call';
import type { ErrorCode } from '@intercity/core/contract/errors';
import { SERVER_TIME_HEADER } from '@intercity/core/contract/system';
import axios, { type AxiosRequestConfig, type AxiosResponse } from 'axios';
import { followServerTime } from '../clock';
import { API_URL } from './address';
import { ApiError } from './api-error';

export interface Parts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

const TIMEOUT_MS = 15_000;
// The API uses no cookie. Looking for one, axios would hold each request until the screen that it opens has been drawn.
const http = axios.create({ baseURL: API_URL, timeout: TIMEOUT_MS, validateStatus: null, withXSRFToken: false });

export function pathOf(call: Call, { params, query }: Parts): string {
  const url = call.path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params?.[name])));
  return axios.getUri({ url, params: query });
}

function refusalOf({ status, data }: AxiosResponse): ApiError {
  const { error } = (data ?? {}) as { error?: { code?: ErrorCode; details?: ApiError['details'] } };
  if (error?.code) return new ApiError(error.code, status, error.details);
  return new ApiError(status === 413 ? 'too_large' : 'unavailable', status);
}

/** One exchange with the server, which knows nothing of sessions. */
export async function send(call: Call, parts: Parts, config: AxiosRequestConfig = {}): Promise<AxiosResponse> {
  const response = await http
    .request({ method: call.method, url: pathOf(call, parts), data: parts.body, ...config })
    .catch((error: unknown) => {
      throw axios.isCancel(error) ? error : new ApiError('network');
    });
  const serverTime: unknown = response.headers[SERVER_TIME_HEADER];
  if (typeof serverTime === 'string') followServerTime(serverTime);
  if (response.status >= 400) throw refusalOf(response);
  // The page of a captive portal, or of a SIM with no credit, is not an answer.
  if (typeof serverTime !== 'string') throw new ApiError('network');
  return response;
}
