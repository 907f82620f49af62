import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';

// An e-mail address, or the offending value that a database error quotes.
const personalText = /\S+@\S+|(?<=: )".*"$/g;

/** Leaves out the row, query and server reply that libraries attach. */
export function describeError(error: FastifyError): {
  type: string;
  code: string;
  message: string;
  stack: string;
} {
  const frames = error.stack?.match(/^ +at .*/gm) ?? [];
  return {
    type: error.name,
    code: error.code,
    message: String(error.message).replace(personalText, '…'),
    stack: frames.join('\n'),
  };
}

/** Logs the route's pattern, since an address can hold a token or a search. */
export async function logRequest(
  request: FastifyRequest,
  reply: FastifyReply,
): Promise<void> {
  request.log.info({
    method: request.method,
    route: request.routeOptions.url,
    status: reply.statusCode,
    ms: Math.round(reply.elapsedTime),
  });
}
