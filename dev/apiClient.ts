import axios, {isAxiosError, type AxiosRequestConfig} from 'axios';
import openApi from '../server/openapi.json';
import type {api} from '../src/api/generated';
import {isPhotoUpload, toFormData} from '../src/api/photoUpload';

type Endpoints = typeof api.endpoints;

/** One method for each API operation, with the app's argument and result types. */
export type ApiClient = {
  [Name in keyof Endpoints]: (
    args: Endpoints[Name]['Types']['QueryArg'],
  ) => Promise<Endpoints[Name]['Types']['ResultType']>;
};

interface Operation {
  operationId: string;
  method: string;
  path: string;
  parameters?: {name: string; in: string}[];
}

/** A response with an error status. `problem` is its body. */
export class ApiError extends Error {
  readonly status: number;
  readonly problem: unknown;

  constructor(operationId: string, status: number, problem: unknown) {
    super(`${operationId} returned ${status}: ${JSON.stringify(problem)}`);
    this.status = status;
    this.problem = problem;
  }
}

const paths: Record<
  string,
  Record<string, Omit<Operation, 'method' | 'path'>>
> = openApi.paths;

const operations: Operation[] = Object.entries(paths).flatMap(([path, item]) =>
  Object.entries(item).map(([method, operation]) => ({
    ...operation,
    method,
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
  operation: Operation,
  args: Record<string, unknown>,
): AxiosRequestConfig {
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
      data = isPhotoUpload(value) ? toFormData(value) : value;
    }
  }
  return {method: operation.method, url, params, data};
}

export function createApiClient(apiUrl: string, token?: string): ApiClient {
  const http = axios.create({
    baseURL: apiUrl,
    headers: token ? {Authorization: `Bearer ${token}`} : {},
    proxy: false,
  });

  async function sendRequest(
    operation: Operation,
    args: Record<string, unknown>,
  ): Promise<unknown> {
    try {
      return (await http.request(buildRequest(operation, args))).data;
    } catch (error) {
      if (isAxiosError(error) && error.response) {
        throw new ApiError(
          operation.operationId,
          error.response.status,
          error.response.data,
        );
      }
      throw error;
    }
  }

  // Both the operations and the type are generated from openapi.json.
  return Object.fromEntries(
    operations.map(operation => [
      toCamelCase(operation.operationId),
      (args = {}) => sendRequest(operation, args),
    ]),
  ) as unknown as ApiClient;
}
