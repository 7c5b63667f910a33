import type { paths } from '../../src/api/schema';
import type { ApiState } from './state';

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete';
type JsonBody<Body> = { content: { 'application/json': Body } };

type RequestBody<Operation> = Operation extends {
  requestBody?: JsonBody<infer Body>;
}
  ? Body
  : undefined;

type BodyForStatus<Operation, Status extends number> = Operation extends {
  responses: Record<Status, JsonBody<infer Body>>;
}
  ? Body
  : never;

type SuccessBody<Operation> =
  | BodyForStatus<Operation, 200>
  | BodyForStatus<Operation, 201>
  | BodyForStatus<Operation, 202>;

type ResponseBody<Operation> = [SuccessBody<Operation>] extends [never]
  ? void
  : SuccessBody<Operation>;

export interface RouteRequest<Body = unknown> {
  body: Body;
  /** The value of the path's parameter, such as `{id}`. */
  pathParameter: string;
  query: URLSearchParams;
  state: ApiState;
  /** Returns the response of the GET route for `path`. */
  readRoute(path: string): unknown;
}

export interface Route {
  method: Method;
  pathPattern: RegExp;
  handleRequest(request: RouteRequest): unknown;
}

/** A route throws this to respond with `{code, message}`. */
export class HttpError extends Error {
  readonly status: number;
  readonly code: string;

  constructor(status: number, code: string, message: string) {
    super(message);
    this.status = status;
    this.code = code;
  }
}

export function throwNotAuthenticated(): never {
  throw new HttpError(401, 'not_authenticated', 'Sign in again.');
}

export function throwNotFound(): never {
  throw new HttpError(404, 'not_found', "We couldn't find that.");
}

export function throwServerError(): never {
  throw new HttpError(500, 'server_error', 'Try again shortly.');
}

/** Defines a route whose request and response are checked against the OpenAPI types. */
export function defineRoute<
  Path extends keyof paths,
  RouteMethod extends Method,
>(
  method: RouteMethod,
  path: Path,
  handleRequest: (
    request: RouteRequest<RequestBody<paths[Path][RouteMethod]>>
  ) => ResponseBody<paths[Path][RouteMethod]>
): Route {
  const pathPattern = new RegExp(`^${path.replace(/\{\w+\}/g, '([^/]+)')}$`);
  return { method, pathPattern, handleRequest };
}
