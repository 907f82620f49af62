import {useCallback, useRef, useState} from 'react';
import type {Endpoint, InputOf, ReplyOf} from '../../../contract/endpoint.ts';
import {call, download} from '../../services/api';
import {localError, toApiError} from '../../services/api-error';
import type {ExchangeOptions} from '../../services/http';
import {newId} from '../../services/ids';
import type {LocalFile} from '../../services/local-file';
import {useAppSelector} from '../hooks';
import {selectOrgId} from '../session/session.selectors';
import {announceOwnChange} from './freshness';

export type SendOptions = Pick<
  ExchangeOptions,
  'files' | 'onProgress' | 'timeoutMs' | 'signal'
>;

export type Send<E extends Endpoint> = (
  input: InputOf<E>,
  options?: SendOptions,
) => Promise<ReplyOf<E>>;

/** Sends at once or throws an `ApiError`. Nothing is queued. */
export function useWrite<E extends Endpoint>(
  endpoint: E,
): [Send<E>, {busy: boolean}] {
  const orgId = useAppSelector(selectOrgId);
  const [underWay, setUnderWay] = useState(0);
  // A request with no answer may have been applied, so a repeat keeps its key.
  const unanswered = useRef(new Map<string, string>()).current;

  const send = useCallback<Send<E>>(
    async (input, options = {}) => {
      const {upload, topics} = endpoint;
      const files = upload && (options.files ?? []);
      if (upload && files?.some(file => file.size > upload.maxBytes)) {
        throw localError('too_large');
      }
      const request = JSON.stringify([orgId, endpoint.path, input, files]);
      const idempotencyKey = unanswered.get(request) ?? newId();
      unanswered.set(request, idempotencyKey);
      setUnderWay(count => count + 1);
      try {
        const settings = {...options, files, orgId, idempotencyKey};
        const reply = await call(endpoint, input, settings);
        unanswered.clear();
        announceOwnChange(topics, {accepted: true});
        return reply;
      } catch (failure) {
        const error = toApiError(failure);
        if (error.status) {
          unanswered.delete(request);
        }
        if (error.status === 409 || error.status === 404) {
          // The screen showed outdated data, so fetch it again.
          announceOwnChange(topics, {accepted: false});
        }
        throw error;
      } finally {
        setUnderWay(count => count - 1);
      }
    },
    [endpoint, orgId, unanswered],
  );

  return [send, {busy: underWay > 0}];
}

export type Download = <E extends Endpoint>(
  endpoint: E,
  input: InputOf<E>,
  options?: Omit<SendOptions, 'files'>,
) => Promise<LocalFile>;

/** Fetches a file reply as a temporary file, which the caller removes. */
export function useDownload(): Download {
  const orgId = useAppSelector(selectOrgId);
  return useCallback<Download>(
    (endpoint, input, options) =>
      download(endpoint, input, {...options, orgId}),
    [orgId],
  );
}
