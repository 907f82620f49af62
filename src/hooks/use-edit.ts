import {baseFor, type EditEndpoint} from '../../contract/edits.ts';
import type {InputOf, ReplyOf} from '../../contract/endpoint.ts';
import {toApiError, useWrite} from '../store/api';
import {useSettleClash, type ValueText} from './use-settle-clash';

/** `seen` is the record as the user saw it when they began. */
export type SendEdit<E extends EditEndpoint> = (
  input: InputOf<E> & object,
  seen: object,
) => Promise<ReplyOf<E>>;

/**
 * `useWrite` for an edit. If someone else changed the same field meanwhile,
 * the user chooses which value to keep. If they back out, it throws the refusal.
 */
export function useEdit<E extends EditEndpoint>(
  endpoint: E,
  ownText?: ValueText,
): SendEdit<E> {
  const [send] = useWrite(endpoint);
  const settle = useSettleClash(endpoint, ownText);
  const attempt = (input: InputOf<E> & object): Promise<ReplyOf<E>> =>
    send(input).catch(async (error: unknown) => {
      const {current} = toApiError(error);
      const settled = current && (await settle(input, current));
      if (!settled) {
        throw error;
      }
      return attempt(settled);
    });
  return (input, seen) => attempt({...input, base: baseFor(input, seen)});
}
