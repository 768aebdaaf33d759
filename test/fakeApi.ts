import { type ApiPath, type ApiResponse, createApiClient, type HttpMethod } from '@/lib/api/client';
import type { ErrorCode, paths, Problem } from '@/lib/api/schema.gen';

export const FAKE_API_URL = 'https://api.talewick.test';

const STATUS_BY_CODE: Record<ErrorCode, number> = {
  validation_failed: 400,
  encoding_required: 400,
  unauthenticated: 401,
  invalid_credentials: 401,
  onboarding_required: 403,
  under_minimum_age: 403,
  age_restricted: 403,
  subscription_required: 403,
  rating_not_allowed: 403,
  forbidden: 403,
  not_found: 404,
  revision_conflict: 409,
  handle_taken: 409,
  invalid_transition: 409,
  claim_already_open: 409,
  receipt_in_use: 409,
  payload_too_large: 413,
  unsupported_media_type: 415,
  rate_limited: 429,
  internal_error: 500,
  service_unavailable: 503,
};

class ProblemError extends Error {
  constructor(readonly problem: Problem) {
    super(problem.code);
  }
}

/** Throw the result from a handler to answer with that problem. */
export function createProblem(code: ErrorCode, members: Partial<Problem> = {}): Error {
  return new ProblemError({ title: code, status: STATUS_BY_CODE[code], code, ...members });
}

type Operation<Method extends HttpMethod, Path extends keyof paths> = NonNullable<
  paths[Path][Method]
>;

type FakeRequest<Operation = unknown> = {
  params: Operation extends { parameters: { path: infer Params } } ? Params : unknown;
  query: Record<string, string | undefined>;
  body: Operation extends { requestBody: { content: { 'application/json': infer Body } } }
    ? Body
    : unknown;
};

type Handler<Request, Data> = Data | ((request: Request) => Data | Promise<Data> | Response);
type Route = { method: HttpMethod; path: string; handler: unknown };

/** Returns the path parameters, or null when `pathname` does not match the `{name}` template. */
function matchPath(template: string, pathname: string): Record<string, string> | null {
  const match = new RegExp(`^${template.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(pathname);
  if (!match) return null;
  return Object.fromEntries(
    Object.entries(match.groups ?? {}).map(([name, value]) => [name, decodeURIComponent(value)]),
  );
}

async function readBody(request: Request): Promise<unknown> {
  const contentType = request.headers.get('Content-Type');
  return contentType === 'application/json' ? request.json() : request.text();
}

function createResponse(data: unknown): Response {
  if (data instanceof Response) return data;
  return data === undefined ? new Response(null, { status: 204 }) : Response.json(data);
}

/** A server stand-in at the level of `fetch`, typed by the contract, so the real client runs. */
export function createFakeApi() {
  const routes: Route[] = [];
  const requestLog: { method: string; url: URL; body: unknown }[] = [];
  let isReachable = true;

  function describeRequest(path: string, url: URL, body: unknown): FakeRequest {
    return {
      params: matchPath(path, url.pathname),
      query: Object.fromEntries(url.searchParams),
      body,
    };
  }

  async function fetch(request: Request): Promise<Response> {
    if (!isReachable) throw new TypeError('Network request failed');
    const method = request.method.toLowerCase();
    const url = new URL(request.url);
    const body = await readBody(request);
    requestLog.push({ method, url, body });

    const route = routes.findLast(
      (route) => route.method === method && matchPath(route.path, url.pathname),
    );
    try {
      if (!route) throw createProblem('not_found');
      const { handler, path } = route;
      return createResponse(
        typeof handler === 'function' ? await handler(describeRequest(path, url, body)) : handler,
      );
    } catch (error) {
      if (!(error instanceof ProblemError)) throw error;
      return Response.json(error.problem, { status: error.problem.status });
    }
  }

  /** Sets the answer of a route, replacing an earlier one. A 204 route needs no `handler`. */
  function on<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    path: Path,
    handler?: Handler<FakeRequest<Operation<Method, Path>>, ApiResponse<Method, Path> | void>,
  ) {
    routes.push({ method, path, handler });
  }

  function getRequests<Method extends HttpMethod, Path extends ApiPath<Method>>(
    method: Method,
    path: Path,
  ) {
    return requestLog
      .filter((request) => request.method === method && matchPath(path, request.url.pathname))
      .map(
        ({ url, body }) => describeRequest(path, url, body) as FakeRequest<Operation<Method, Path>>,
      );
  }

  function setReachable(value: boolean) {
    isReachable = value;
  }

  /** Routes the global `fetch` here, for code that creates its own client. */
  function install() {
    globalThis.fetch = (input, init) => fetch(new Request(input, init));
  }

  // The sync engine asks for this in every signed-in test.
  on('get', '/me/works', { items: [], nextPage: null });

  const client = createApiClient({ baseUrl: FAKE_API_URL, fetch });
  return { on, getRequests, setReachable, install, fetch, client };
}

export type FakeApi = ReturnType<typeof createFakeApi>;
