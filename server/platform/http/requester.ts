import type {FastifyRequest} from 'fastify';
import type {Owner} from '../fair-queue.ts';

/** A request's place in a queue: the person's, or before sign-in their address's. */
export function requesterOf(request: FastifyRequest, userId?: string): Owner {
  const {socket} = request.raw;
  return {id: userId ?? request.ip, hasLeft: () => socket.destroyed};
}
