import * as z from 'zod';
import {createDocument, type ZodOpenApiOperationObject} from 'zod-openapi';
import {fileReply, type Endpoint} from '../../../contract/endpoint.ts';
import {id} from '../../../contract/fields.ts';
import type {Access} from '../../../contract/roles.ts';
import {version} from '../package-info.ts';

const binary = z.string().meta({format: 'binary'});

const errorReply = z
  .object({
    code: z.string(),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
    current: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({id: 'Error'});

function needsOrganisation(access: Access): boolean {
  return access === 'member' || typeof access !== 'string';
}

function splitInput({
  path,
  input,
}: Endpoint): Record<'inPath' | 'rest', z.ZodObject> {
  const object = input instanceof z.ZodPipe ? input.in : input;
  const fields = Object.entries(
    object instanceof z.ZodObject ? object.shape : {},
  );
  const pick = (wanted: boolean): z.ZodObject =>
    z.object(
      Object.fromEntries(
        fields.filter(
          ([name]) => path.split('/').includes(`:${name}`) === wanted,
        ),
      ),
    );
  return {inPath: pick(true), rest: pick(false)};
}

function describe(endpoint: Endpoint): ZodOpenApiOperationObject {
  const {method, access, upload, reply} = endpoint;
  const {inPath, rest} = splitInput(endpoint);
  const hasBody = method !== 'GET' && method !== 'DELETE';
  const body = upload
    ? {'multipart/form-data': {schema: rest.extend({file: binary})}}
    : {'application/json': {schema: rest}};
  return {
    summary: endpoint.summary,
    description: `Access: ${[access].flat().join(' or ')}.`,
    security: access === 'public' ? [] : [{token: []}],
    requestParams: {
      path: inPath,
      ...(!hasBody && {query: rest}),
      ...(needsOrganisation(access) && {header: z.object({'X-Org-Id': id})}),
    },
    ...(hasBody && {requestBody: {content: body}}),
    responses: {
      200: {
        description: 'Done',
        content:
          reply === fileReply
            ? {'application/octet-stream': {schema: binary}}
            : {'application/json': {schema: reply}},
      },
      default: {
        description: 'Refused',
        content: {'application/json': {schema: errorReply}},
      },
    },
  };
}

export function openApiDocument(endpoints: Endpoint[]): object {
  const paths: Record<string, Record<string, ZodOpenApiOperationObject>> = {};
  for (const endpoint of endpoints) {
    const path = `/api${endpoint.path.replace(/:(\w+)/g, '{$1}')}`;
    (paths[path] ??= {})[endpoint.method.toLowerCase()] = describe(endpoint);
  }
  return createDocument({
    openapi: '3.1.0',
    info: {title: 'Hr Task Approval', version},
    components: {securitySchemes: {token: {type: 'http', scheme: 'bearer'}}},
    paths,
  });
}
