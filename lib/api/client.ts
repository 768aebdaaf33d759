import createClient, {
  type Client,
  type ClientPathsWithMethod,
  type FetchResponse,
  type MaybeOptionalInit,
} from 'openapi-fetch';

import { ApiError } from './errors';
import type { paths, Problem } from './schema.gen';

export const DEFAULT_TIMEOUT_MS = 15_000;
/** For uploads, exports and large pushes. */
export const LONG_TIMEOUT_MS = 120_000;

export type HttpMethod = 'get' | 'post' | 'put' | 'patch' | 'delete';
export type ApiPath<Method extends HttpMethod> = ClientPathsWithMethod<Client<paths>, Method>;

export type ApiResponse<
  Method extends HttpMethod,
  Path extends keyof paths,
  Options = object,
> = Extract<
  FetchResponse<NonNullable<paths[Path][Method]>, Options, `${string}/${string}`>,
  { data: unknown }
>['data'];

type RequestOptions = { timeoutMs?: number; signal?: AbortSignal | null };

type ApiMethod<Method extends HttpMethod> = <
  Path extends ApiPath<Method>,
  Options extends MaybeOptionalInit<paths[Path], Method>,
>(
  path: Path,
  ...options: undefined extends MaybeOptionalInit<paths[Path], Method>
    ? [(Options & RequestOptions)?]
    : [Options & RequestOptions]
) => Promise<ApiResponse<Method, Path, Options>>;

/** Each method resolves to the response's data and rejects with an `ApiError`. */
export type ApiClient = { [Method in HttpMethod]: ApiMethod<Method> } & {
  baseUrl: string;
  getToken(): string | null;
  getAuthHeaders(): Record<string, string>;
};

type ApiClientOptions = {
  baseUrl: string;
  getToken?: () => string;
  onUnauthenticated?: () => void;
  fetch?: (request: Request) => Promise<Response>;
};

type Result = { data?: unknown; error?: unknown; response: Response };
type SendRequest = (method: HttpMethod, path: string, options: object) => Promise<Result>;

function isProblem(body: unknown): body is Problem {
  return typeof body === 'object' && body !== null && 'code' in body;
}

function createResponseError(route: string, { response, error }: Result): ApiError {
  const retryAfterSeconds = Number.parseInt(response.headers.get('Retry-After') ?? '', 10);
  return new ApiError('response', `${route} returned status ${response.status}`, {
    status: response.status,
    problem: isProblem(error) ? error : null,
    retryAfterSeconds: Number.isNaN(retryAfterSeconds) ? null : retryAfterSeconds,
  });
}

/** The timeout covers the response body too, so that a stalled download also ends. */
async function sendWithTimeout(
  route: string,
  { timeoutMs = DEFAULT_TIMEOUT_MS, signal }: RequestOptions,
  send: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const timeoutController = new AbortController();
  const timer = setTimeout(() => timeoutController.abort(), timeoutMs);
  try {
    return await send(
      signal ? AbortSignal.any([signal, timeoutController.signal]) : timeoutController.signal,
    );
  } catch (cause) {
    if (signal?.aborted) throw cause;
    throw timeoutController.signal.aborted
      ? new ApiError('timeout', `${route} timed out after ${timeoutMs} ms`, { cause })
      : new ApiError('network', `${route} did not reach the server`, { cause });
  } finally {
    clearTimeout(timer);
  }
}

export function createApiClient({
  baseUrl,
  getToken,
  onUnauthenticated,
  fetch,
}: ApiClientOptions): ApiClient {
  const client = createClient<paths>({ baseUrl, fetch });
  // `ApiMethod` checks each caller's path and options, so the shared implementation is untyped.
  const sendRequest = client.request as SendRequest;

  function getAuthHeaders(): Record<string, string> {
    return getToken ? { Authorization: `Bearer ${getToken()}` } : {};
  }

  client.use({
    onRequest({ request }) {
      Object.entries(getAuthHeaders()).forEach(([name, value]) => request.headers.set(name, value));
    },
  });

  function createMethod<Method extends HttpMethod>(method: Method) {
    async function callMethod(path: string, options: RequestOptions = {}) {
      const route = `${method.toUpperCase()} ${path}`;
      const result = await sendWithTimeout(route, options, (signal) =>
        sendRequest(method, path, { ...options, signal }),
      );
      if (result.response.ok) return result.data;

      const error = createResponseError(route, result);
      if (error.code === 'unauthenticated') onUnauthenticated?.();
      throw error;
    }
    return callMethod as ApiMethod<Method>;
  }

  return {
    baseUrl,
    getToken: () => getToken?.() ?? null,
    getAuthHeaders,
    get: createMethod('get'),
    post: createMethod('post'),
    put: createMethod('put'),
    patch: createMethod('patch'),
    delete: createMethod('delete'),
  };
}
