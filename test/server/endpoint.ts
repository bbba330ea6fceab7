import {http, HttpResponse, type HttpHandler, type JsonBodyType} from 'msw';

import openApi from '../../server/openapi.json';
import type {api, ApiError} from '../../src/api/generated';
import {TEST_API_URL} from '../fakes/createFakeServices';

type Endpoints = typeof api.endpoints;
export type EndpointName = keyof Endpoints;
export type ArgsOf<Name extends EndpointName> =
  Endpoints[Name]['Types']['QueryArg'];
export type ResultOf<Name extends EndpointName> =
  Endpoints[Name]['Types']['ResultType'];

/** Takes the arguments of the generated endpoint (query parameters as strings) and returns its result. */
export type Resolver<Name extends EndpointName> = (
  args: ArgsOf<Name>,
  token: string | undefined,
) => ResultOf<Name> | Promise<ResultOf<Name>>;

interface OpenApiOperation {
  operationId: string;
  requestBody?: {content: Record<string, {schema?: {$ref?: string}}>};
}

export const requestLog: {name: EndpointName; args: unknown}[] = [];

/** Ends a resolver with a problem response. */
export function refuse(status: number, error: ApiError): never {
  throw HttpResponse.json({...error, status, detail: error.code}, {status});
}

/** Ends a resolver with no response, as when the signal drops. */
export function dropConnection(): never {
  throw HttpResponse.error();
}

function toCamelCase(name: string): string {
  return name
    .replace(/_(.)/g, (_match, letter) => letter.toUpperCase())
    .replace(/^./, letter => letter.toLowerCase());
}

const routes = Object.entries(
  openApi.paths as Record<string, Record<string, OpenApiOperation>>,
).flatMap(([path, operations]) =>
  Object.entries(operations).map(([method, {operationId, requestBody}]) => {
    const bodyRef = requestBody?.content['application/json']?.schema?.$ref;
    return {
      name: toCamelCase(operationId),
      method: method as 'get' | 'post' | 'put' | 'patch' | 'delete',
      url: TEST_API_URL + path.replace(/{(\w+)}/g, ':$1'),
      // The generated client names the body argument after its schema.
      bodyName: bodyRef && toCamelCase(bodyRef.replace(/.*\//, '')),
    };
  }),
);

/** A handler for the generated endpoint `name`, at the route that `openapi.json` gives it. */
export function handle<Name extends EndpointName>(
  name: Name,
  resolve: Resolver<Name>,
): HttpHandler {
  const route = routes.find(candidate => candidate.name === name);
  if (!route) {
    throw new Error(`openapi.json has no operation named ${name}`);
  }
  return http[route.method](route.url, async ({params, request}) => {
    const args = {
      ...params,
      ...Object.fromEntries(new URL(request.url).searchParams),
      ...(route.bodyName && {[route.bodyName]: await request.json()}),
    };
    requestLog.push({name, args});
    const token = request.headers.get('Authorization')?.replace('Bearer ', '');
    const result = await resolve(args as ArgsOf<Name>, token);
    return result === undefined
      ? new HttpResponse(null, {status: 204})
      : HttpResponse.json(result as JsonBodyType);
  });
}
