import type {FastifyInstance} from 'fastify';
import type {Services} from './context.ts';
import type {Transaction} from './db/database.ts';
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
  /** Works out again what it stores only to read quickly: counts, viewers, search text. */
  rebuildDerived?(tx: Transaction): Promise<void>;
  socketConnected?(socket: MemberSocket, services: Services): void;
}
