import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {
  lockOrganisation,
  reading,
  transact,
  type Services,
} from '../context.ts';
import {Download, sendDownload} from './download.ts';
import {unreadable} from './errors.ts';
import {apiHeaders} from './headers.ts';
import {applyOnce, requestKey} from './idempotency.ts';
import {parseInput} from './input.ts';
import {languageOf} from './language.ts';
import type {Route} from './routes.ts';
import {withUploads, type UploadedFile} from './uploads.ts';
import {WrittenJson} from './written-json.ts';

function bodyFields(request: FastifyRequest): object {
  const body = request.body ?? {};
  if (typeof body !== 'object' || Array.isArray(body)) {
    throw unreadable;
  }
  return body;
}

async function answer(
  services: Services,
  route: Route,
  request: FastifyRequest,
): Promise<unknown> {
  const {endpoint} = route;
  const {headers, query, params} = request;
  const credentials = {
    token: headers.authorization?.replace(/^Bearer /i, ''),
    orgId: headers['x-org-id'],
  };
  const caller = await services.admit(services, endpoint, credentials);
  const calledBy = {caller, language: languageOf(headers['accept-language'])};

  function handle(fields: object, uploads: UploadedFile[]): Promise<unknown> {
    const given = {...(query as object), ...fields, ...(params as object)};
    const input = parseInput(endpoint.input, given, endpoint.labels);
    return route.handle(
      {
        ...reading(services),
        ...calledBy,
        uploads,
        commit: (work, {keepReply = true} = {}) =>
          transact(services, async tx => {
            if (caller && 'org_id' in caller) {
              await lockOrganisation(
                tx,
                caller.org_id,
                route.organisationLock(input),
              );
            }
            const current =
              caller && (await services.readmit(tx, endpoint.access, caller));
            const key =
              caller && keepReply
                ? requestKey(request, caller.user_id, {
                    endpoint,
                    input,
                    uploads,
                  })
                : undefined;
            return applyOnce(tx, key, () =>
              work({...tx, ...calledBy, caller: current}),
            );
          }),
      },
      input,
    );
  }

  if (!endpoint.upload) {
    return handle(bodyFields(request), []);
  }
  return withUploads(services, request, endpoint.upload, async (...sent) => {
    // An upload can take half an hour, in which its sender may lose the right.
    await services.admit(services, endpoint, credentials);
    return handle(...sent);
  });
}

export function allRoutes(services: Services): Route[] {
  return services.modules.flatMap(module => module.routes ?? []);
}

/** Every API request passes here: access first, then input, then the route. */
export function serveApi(app: FastifyInstance, services: Services): void {
  for (const route of allRoutes(services)) {
    app.route({
      method: route.endpoint.method,
      url: `/api${route.endpoint.path}`,
      async handler(request: FastifyRequest, reply: FastifyReply) {
        reply.headers(apiHeaders);
        const result = await answer(services, route, request);
        if (result instanceof WrittenJson) {
          return reply
            .type('application/json; charset=utf-8')
            .send(result.text);
        }
        return result instanceof Download
          ? sendDownload(reply, result)
          : result;
      },
    });
  }
}
