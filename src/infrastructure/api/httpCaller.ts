import { create, type AxiosRequestConfig } from 'axios';

const SILENCE_LIMIT_MS = 20_000;

/** `status` is null where no reply came. */
export class HttpError extends Error {
  constructor(readonly status: number | null) {
    super(status === null ? 'The server did not answer.' : `The server answered with ${status}.`);
    this.name = 'HttpError';
  }

  /** Whether the same request may succeed later. */
  get mayPass(): boolean {
    return this.status === null || this.status >= 500 || this.status === 408 || this.status === 429;
  }
}

export interface Endpoint {
  address: string;
  token?: string;
  /** Ends the call in flight and refuses further ones. */
  signal?: AbortSignal;
}

/** Resolves to the body of a 2xx reply. A `transfer` may take any time, as long as it makes progress. */
export type HttpCaller = (request: AxiosRequestConfig & { transfer?: boolean }) => Promise<unknown>;

export function httpCallerFor({ address, token, signal }: Endpoint): HttpCaller {
  const client = create({
    baseURL: address,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    withCredentials: false,
    validateStatus: null,
  });

  return async ({ transfer, ...request }) => {
    // Axios's own timeout covers the whole call, which a large file on a slow line would never meet.
    const call = new AbortController();
    const abort = (): void => call.abort();
    let timer = setTimeout(abort, SILENCE_LIMIT_MS);
    const onProgress = (): void => {
      clearTimeout(timer);
      timer = setTimeout(abort, SILENCE_LIMIT_MS);
    };
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();

    const reply = await client
      .request<unknown>({
        ...request,
        signal: call.signal,
        ...(transfer && { onUploadProgress: onProgress, onDownloadProgress: onProgress }),
      })
      .catch(() => null);
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);

    if (!reply || reply.status >= 300) throw new HttpError(reply?.status ?? null);
    return reply.data;
  };
}
