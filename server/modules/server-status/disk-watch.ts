import type {Phrase} from '../../../contract/language.ts';
import type {DiskRoom} from '../../../contract/server-status.ts';
import {reading, transactIn, type Services} from '../../platform/context.ts';
import {notify} from '../notifications/notify.ts';
import {operatorMembership} from './server-status.queries.ts';

const warnings: Record<'low' | 'full', Phrase> = {
  low: {
    en: 'The server’s disk is running out of room',
    tr: 'Sunucunun diskinde yer azalıyor',
  },
  full: {
    en: 'The server’s disk is nearly full, so uploads are refused',
    tr: 'Sunucunun diski dolmak üzere; dosya yüklenemiyor',
  },
};

/** Kept in memory, since each node has its own disk and a full one saves nothing. */
const told = new WeakMap<Services, Set<string>>();

/** Tells the log and the operator of each state once a day. */
export async function warnOfDisk(
  services: Services,
  {state, free_bytes}: DiskRoom,
): Promise<void> {
  const context = reading(services);
  const occasion = `${context.now.toISOString().slice(0, 10)} ${state}`;
  const occasions = told.get(services) ?? new Set();
  if (state === 'ok' || occasions.has(occasion)) {
    return;
  }
  services.log.warn({free_bytes}, warnings[state].en);
  const operator = await operatorMembership(context);
  if (operator) {
    const {id, org_id} = operator;
    await transactIn(services, org_id, tx =>
      notify(tx, [id], {
        org_id,
        type: 'other',
        subject_type: 'server',
        subject_id: org_id,
        title: warnings[state],
      }),
    );
    told.set(services, occasions.add(occasion));
  }
}
