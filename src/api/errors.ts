import { AxiosError, isAxiosError } from 'axios';

import { zProblem } from './generated/zod.gen';

/** `rejected` is a 4xx response that repeating the request cannot change. Every other kind is temporary. */
export type ApiErrorKind = 'network' | 'timeout' | 'server' | 'rateLimited' | 'rejected' | 'unexpected';

/** Messages by field name. A nested field has a dotted path, such as `lines.0.paidPrice`. */
export type FieldErrors = Record<string, string[]>;

interface ApiErrorDetails {
  status?: number;
  code?: string;
  fieldErrors?: FieldErrors;
  retryAfterMs?: number;
}

export class ApiError extends Error {
  readonly status: number | null;
  readonly code: string | null;
  readonly fieldErrors: FieldErrors;
  readonly retryAfterMs: number | null;

  constructor(
    readonly kind: ApiErrorKind,
    message: string,
    details: ApiErrorDetails = {},
  ) {
    super(message);
    this.name = 'ApiError';
    this.status = details.status ?? null;
    this.code = details.code ?? null;
    this.fieldErrors = details.fieldErrors ?? {};
    this.retryAfterMs = details.retryAfterMs ?? null;
  }

  /** True when the API itself did not answer. A proxy in front of it reports that as 502, 503 or 504. */
  get isUnreachable(): boolean {
    return this.kind === 'network' || this.kind === 'timeout' || [502, 503, 504].includes(this.status ?? 0);
  }

  /** True when the API says that the record is gone. A 404 for an unknown path or from a proxy does not. */
  get isRecordMissing(): boolean {
    return this.status === 404 && this.code !== null && this.code !== 'not_found';
  }
}

function getErrorKind(status: number): ApiErrorKind {
  if (status === 408) return 'timeout';
  if (status === 429) return 'rateLimited';
  return status >= 400 && status < 500 ? 'rejected' : 'server';
}

/** Maps a non-2xx response. `retryAfter` is the value of the Retry-After header, in seconds. */
export function createResponseError(status: number, body: unknown, retryAfter: unknown): ApiError {
  const problem = zProblem.safeParse(body).data;
  return new ApiError(getErrorKind(status), problem?.detail ?? `The API responded with status ${status}.`, {
    status,
    code: problem?.code,
    fieldErrors: problem?.errors,
    retryAfterMs: Number(retryAfter) * 1000 || undefined,
  });
}

/** An error that does not come from HTTP, such as a response that fails validation, becomes `unexpected`. */
export function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (!isAxiosError(error)) return new ApiError('unexpected', String(error));
  const { response, code, message } = error;
  if (response) return createResponseError(response.status, response.data, response.headers['retry-after']);
  return new ApiError(code === AxiosError.ETIMEDOUT ? 'timeout' : 'network', message);
}
