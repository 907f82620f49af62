import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import {
  lockOrganisation,
  reading,
  transact,
  type Services,
} from '../context.ts';
import {checkAllowance, spendAllowance} from '../storage/upload-allowance.ts';
import {Download, sendDownload} from './download.ts';
import {unreadable} from './errors.ts';
import {apiHeaders} from './headers.ts';
import {applyOnce, requestKey} from './idempotency.ts';
import {parseInput} from './input.ts';
import {languageOf} from './language.ts';
import {requesterOf} from './requester.ts';
import type {Route} from './routes.ts';
import {sizeOfAll, withUploads, type UploadedFile} from './uploads.ts';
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
  const sender = endpoint.upload &&
    caller && {user_id: caller.user_id, endpoint};
  const orgId = caller && 'org_id' in caller ? caller.org_id : undefined;

  function handle(fields: object, uploads: UploadedFile[]): Promise<unknown> {
    const given = {...(query as object), ...fields, ...(params as object)};
    const input = parseInput(endpoint.input, given, endpoint.labels);
    return route.handle(
      {
        ...reading(services),
        ...calledBy,
        uploads,
        requester: requesterOf(request, caller?.user_id),
        commit: (work, {keepReply = true} = {}) =>
          transact(
            services,
            async tx => {
              if (orgId) {
                await lockOrganisation(
                  tx,
                  orgId,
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
              return applyOnce(tx, key, async () => {
                if (sender) {
                  await spendAllowance(tx, sender, sizeOfAll(uploads));
                }
                return work({...tx, ...calledBy, caller: current});
              });
            },
            {orgId},
          ),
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
    if (sender) {
      await checkAllowance(reading(services), sender, sizeOfAll(sent[1]));
    }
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
