import {statusNames, type Status} from '../../../contract/resources.ts';
import type {Tone} from '../../themes';
import type {Mark, Words} from './view';

const tones: Record<Status, Tone> = {
  new: 'warning',
  in_review: 'info',
  accepted: 'success',
  declined: 'danger',
  planned: 'info',
  completed: 'success',
  cancelled: 'danger',
  open: 'warning',
  in_progress: 'info',
  resolved: 'success',
  closed: 'neutral',
  in_use: 'success',
  in_repair: 'warning',
  returned: 'neutral',
  draft: 'warning',
  submitted: 'success',
};

export function statusMark(status: Status, {language}: Words): Mark {
  return {label: statusNames[status][language], tone: tones[status]};
}
