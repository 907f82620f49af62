import type {FastifyInstance, FastifyReply, FastifyRequest} from 'fastify';
import type {Language, Phrase} from '../../../contract/language.ts';
import {reading, type Reading, type Services} from '../context.ts';
import {refusalFor} from '../http/errors.ts';
import {apiHeaders, pageHeaders} from '../http/headers.ts';
import {languageOf} from '../http/language.ts';
import {requesterOf} from '../http/requester.ts';
import type {Refusal} from '../http/refusal.ts';
import {formView, type Form, type Link} from './form-view.ts';
import {html, type Html} from './html.ts';
import {layOut} from './layout.ts';

export interface Visit extends Reading {
  /** The query and the posted fields. */
  typed: Record<string, unknown>;
  /** The path's ":token". */
  token: string;
  /** The path and query, as they were asked for. */
  address: string;
  /** The client's network address. */
  source: string;
  /** Whether the visitor has stopped waiting for the answer. */
  hasLeft?(): boolean;
  language: Language;
  headers: FastifyRequest['headers'];
}

export interface Notice {
  title: Phrase;
  text: Phrase;
  /** Listed under the text, to be written down. */
  codes?: string[];
  /** The button. Unless stated, it opens the app. */
  action?: Link;
  /** Further headers of the reply. */
  headers?: Record<string, string>;
}

export type Outcome = Notice | {redirect: string};

/** A page that works without JavaScript: a form, and what posting it does. */
export interface HostedForm {
  path: string;
  form(visit: Visit): Promise<Form>;
  submit(visit: Visit): Promise<Outcome>;
}

const cannotContinue: Phrase = {en: 'Cannot continue', tr: 'Devam edilemiyor'};
export const openApp: Phrase = {en: 'Open the app', tr: 'Uygulamayı aç'};

function visitOf(services: Services, request: FastifyRequest): Visit {
  const typed: Visit['typed'] = {
    ...(request.query as object),
    ...(request.body as object),
  };
  return {
    ...reading(services),
    typed,
    token: (request.params as {token?: string}).token ?? '',
    address: request.url,
    source: request.ip,
    headers: request.headers,
    hasLeft: requesterOf(request).hasLeft,
    language: languageOf(typed.lang ?? request.headers['accept-language']),
  };
}

function sendPage(
  reply: FastifyReply,
  {language, services}: Visit,
  title: Phrase,
  content: Html,
  {shownOnce} = {shownOnce: false},
): FastifyReply {
  const other = new URL(reply.request.url, services.settings.publicUrl);
  other.searchParams.set('lang', language === 'tr' ? 'en' : 'tr');
  return reply.type('text/html; charset=utf-8').send(
    layOut({
      title: title[language],
      content,
      language,
      // Asking for such a page again in the other language would lose it.
      translation: shownOnce ? undefined : other.search,
    }),
  );
}

function sendNotice(
  reply: FastifyReply,
  visit: Visit,
  {title, text, codes, action, headers = {}}: Notice,
): FastifyReply {
  const {language, services} = visit;
  const {href, label} = action ?? {
    href: services.settings.publicUrl,
    label: openApp,
  };
  const content = html`<p role="status">${text[language]}</p>
    ${
      codes &&
      html`<ul class="codes">
        ${codes.map(code => html`<li><code>${code}</code></li>`)}
      </ul>`
    }
    <a class="button" href="${href}">${label[language]}</a>`;
  return sendPage(reply.headers(headers), visit, title, content, {
    shownOnce: Boolean(codes),
  });
}

function sendOutcome(
  reply: FastifyReply,
  visit: Visit,
  outcome: Outcome,
): FastifyReply {
  return 'redirect' in outcome
    ? reply.redirect(outcome.redirect, 303)
    : sendNotice(reply, visit, outcome);
}

async function respondWithForm(
  page: HostedForm,
  visit: Visit,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const {request} = reply;
  const form = await page.form(visit);
  let refusal: Refusal | undefined;
  if (request.method === 'POST') {
    try {
      return sendOutcome(reply, visit, await page.submit(visit));
    } catch (error) {
      refusal = refusalFor(request, error);
      reply.code(refusal.status);
    }
  }
  const content = formView(form, {...visit, refusal});
  return sendPage(reply, visit, form.title, content);
}

type Respond = (visit: Visit, reply: FastifyReply) => Promise<FastifyReply>;

/** A hosted address whose refusals are shown as a page. */
function host(
  app: FastifyInstance,
  services: Services,
  url: string,
  respond: Respond,
): void {
  app.route({
    method: ['GET', 'POST'],
    url,
    handler(request, reply) {
      reply.headers({...apiHeaders, ...pageHeaders});
      const visit = visitOf(services, request);
      return respond(visit, reply).catch((error: unknown) => {
        const {status, phrase} = refusalFor(request, error);
        return sendNotice(reply.code(status), visit, {
          title: cannotContinue,
          text: phrase,
        });
      });
    },
  });
}

export function hostPage(
  app: FastifyInstance,
  services: Services,
  url: string,
  visited: (visit: Visit) => Promise<Outcome>,
): void {
  host(app, services, url, async (visit, reply) =>
    sendOutcome(reply, visit, await visited(visit)),
  );
}

export function hostForm(
  app: FastifyInstance,
  services: Services,
  page: HostedForm,
): void {
  host(app, services, page.path, (visit, reply) =>
    respondWithForm(page, visit, reply),
  );
}
