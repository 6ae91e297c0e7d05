import { CanceledError, isCancel } from 'axios';

import type { PlatformAdapters, RequestHeaders } from '@/platform/types';

import { ApiError, createResponseError, toApiError } from './errors';
import type { UploadedPhoto } from './generated';
import { type Client, createClient } from './generated/client';
import { zUploadedPhoto } from './generated/zod.gen';

export const REQUEST_TIMEOUT_MS = 15_000;
// A 500 KB photo needs about a minute at the 70 kbit/s of a weak indoor signal.
const UPLOAD_TIMEOUT_MS = 60_000;

/** Every request rejects with an ApiError, except for a cancelled one and an invalid response. */
export interface Api {
  /** The `client` option of the generated functions. */
  client: Client;
  /** Authenticates a request that `client` does not make, such as an image load. */
  headers: RequestHeaders;
  uploadPhoto(fileUri: string, idempotencyKey: string): Promise<UploadedPhoto>;
  /** Cancels every later request of `client`. */
  close(): void;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // A proxy's error page is HTML; the status code still classifies the response.
    return null;
  }
}

/** `onReachability` reports after each request whether the API answered it. */
export function createApi(
  { apiUrl, uploader }: Pick<PlatformAdapters, 'apiUrl' | 'uploader'>,
  deviceId: string,
  onReachability: (isReachable: boolean) => void,
): Api {
  const headers = { 'X-Device-Id': deviceId };
  const client = createClient({
    baseURL: apiUrl,
    headers,
    throwOnError: true,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });

  function throwReported(error: ApiError): never {
    onReachability(!error.isUnreachable);
    throw error;
  }

  client.instance.interceptors.response.use(
    (response) => {
      onReachability(true);
      return response;
    },
    (error: unknown) => (isCancel(error) ? Promise.reject(error) : throwReported(toApiError(error))),
  );

  async function uploadPhoto(fileUri: string, idempotencyKey: string): Promise<UploadedPhoto> {
    const response = await uploader
      .uploadFile({
        url: `${apiUrl}/media`,
        fileUri,
        headers: { ...headers, 'Idempotency-Key': idempotencyKey },
        timeoutMs: UPLOAD_TIMEOUT_MS,
      })
      .catch((error: unknown) => throwReported(new ApiError('network', String(error))));
    const body = parseJson(response.body);
    if (response.status >= 300) {
      const retryAfter = Object.entries(response.headers).find(([name]) => /^retry-after$/i.test(name))?.[1];
      throwReported(createResponseError(response.status, body, retryAfter));
    }
    onReachability(true);
    return zUploadedPhoto.parse(body);
  }

  function close(): void {
    client.instance.interceptors.request.use(() =>
      Promise.reject(new CanceledError('The API client is closed.')),
    );
  }

  return { client, headers, uploadPhoto, close };
}
