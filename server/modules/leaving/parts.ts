import type {LeftKind} from '../../../contract/leaving.ts';
import type {MemberReading, Reading} from '../../platform/context.ts';
import type {
  Leavers,
  LeavingParts,
  LeftRecord,
} from '../members/leaving-hook.ts';

export function partFor<Kind extends LeftKind>(
  {services}: Reading,
  kind: Kind,
): LeavingParts[Kind] {
  const part = services.modules.find(module => module.leaving?.[kind]);
  if (!part) {
    throw new Error(`No module answers for a leaver's ${kind}`);
  }
  return part.leaving?.[kind] as LeavingParts[Kind];
}

export async function leftBehind<Kind extends LeftKind>(
  context: MemberReading,
  kinds: readonly Kind[],
  leavers: Leavers,
): Promise<(LeftRecord & {kind: Kind})[]> {
  const found = [];
  for (const kind of kinds) {
    const records = await partFor(context, kind).find(context, leavers);
    found.push(records.map(record => ({...record, kind})));
  }
  return found.flat();
}
