import openApi from '../server/openapi.json';
import type {api} from '../src/api/generated';

type Endpoints = typeof api.endpoints;

export type OperationName = keyof Endpoints;

/** One method for each API operation, with the app's argument and result types. */
export type ApiClient = {
  [Name in OperationName]: (
    args: Endpoints[Name]['Types']['QueryArg'],
  ) => Promise<Endpoints[Name]['Types']['ResultType']>;
};

interface Operation {
  operationId: string;
  method: string;
  path: string;
  parameters?: {name: string; in: string}[];
}

export interface ApiRequest {
  name: OperationName;
  method: string;
  url: string;
  params: Record<string, unknown>;
  data: unknown;
}

/** A response with an error status. `problem` is its body. */
export class ApiError extends Error {
  readonly status: number;
  readonly problem: unknown;

  constructor(name: OperationName, status: number, problem: unknown) {
    super(`${name} returned ${status}: ${JSON.stringify(problem)}`);
    this.status = status;
    this.problem = problem;
  }
}

const paths: Record<
  string,
  Record<string, Omit<Operation, 'method' | 'path'>>
> = openApi.paths;

export const OPERATIONS = Object.entries(paths).flatMap(([path, item]) =>
  Object.entries(item).map(([method, operation]) => ({
    ...operation,
    name: toCamelCase(operation.operationId) as OperationName,
    method: method.toUpperCase(),
    path,
  })),
);

function toCamelCase(name: string): string {
  return name.replace(/_(.)/g, (_match, letter: string) =>
    letter.toUpperCase(),
  );
}

/** As in the generated client, the argument that names no parameter is the body. */
function buildRequest(
  operation: Operation & {name: OperationName},
  args: Record<string, unknown>,
): ApiRequest {
  let url = operation.path;
  let data: unknown;
  const params: Record<string, unknown> = {};
  for (const [name, value] of Object.entries(args)) {
    const parameter = operation.parameters?.find(
      candidate => candidate.name === name,
    );
    if (parameter?.in === 'path') {
      url = url.replace(`{${name}}`, encodeURIComponent(String(value)));
    } else if (parameter) {
      params[name] = value;
    } else {
      data = value;
    }
  }
  return {name: operation.name, method: operation.method, url, params, data};
}

/** `sendRequest` resolves with the response's body. */
export function bindOperations(
  sendRequest: (request: ApiRequest) => Promise<unknown>,
): ApiClient {
  // Both the operations and the type are generated from openapi.json.
  return Object.fromEntries(
    OPERATIONS.map(operation => [
      operation.name,
      (args = {}) => sendRequest(buildRequest(operation, args)),
    ]),
  ) as unknown as ApiClient;
}
