/** Why a request for a listing or a frame produced no usable data. */
export type FailureCause = 'network' | 'timeout' | 'refused' | 'notFound' | 'serverError' | 'unreadable';

/** A request that received no successful response. */
class RequestError extends Error {
  readonly failureCause: FailureCause;

  constructor(failureCause: FailureCause, message: string, options?: ErrorOptions) {
    super(message, options);
    this.failureCause = failureCause;
  }
}

function classifyHttpStatus(status: number): FailureCause {
  if (status === 404) return 'notFound';
  return status >= 500 ? 'serverError' : 'refused';
}

export function createHttpError(url: string, status: number): RequestError {
  return new RequestError(classifyHttpStatus(status), `GET ${url} returned HTTP status ${status}`);
}

export function createNetworkError(url: string, cause: unknown): RequestError {
  return new RequestError('network', `GET ${url} failed`, { cause });
}

export function createTimeoutError(url: string, timeoutMs: number): RequestError {
  return new RequestError('timeout', `GET ${url} timed out after ${timeoutMs} ms`);
}

/** Any error other than a `RequestError` comes from validating, parsing or decoding a response. */
export function getFailureCause(error: Error): FailureCause {
  return error instanceof RequestError ? error.failureCause : 'unreadable';
}

export function isConnectionFailure(cause: FailureCause | null): boolean {
  return cause === 'network' || cause === 'timeout';
}
