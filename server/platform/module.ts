import type {FastifyInstance} from 'fastify';
import type {Services} from './context.ts';
import type {Route} from './http/routes.ts';
import type {Job} from './jobs.ts';
import type {MemberSocket} from './realtime/realtime.ts';

/** `before` is missing for something new. */
export interface Revision<Row> {
  before?: Row;
  after: Row;
}

/** One domain of the server. `modules/hooks.ts` adds the product's own hooks. */
export interface Module {
  routes?: Route[];
  /** Hosted HTML pages and anything else outside the JSON API. */
  pages?(app: FastifyInstance, services: Services): void;
  jobs?: Job[];
  socketConnected?(socket: MemberSocket, services: Services): void;
}
