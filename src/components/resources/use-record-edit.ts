import type {Status} from '../../../contract/resources.ts';
import {type SendEdit, useEdit} from '../../hooks/use-edit';
import {fieldsOf} from './field-list';
import {statusMark} from './status';
import {type ResourceView, useWords} from './view';

/** Sends an edit of a plain record, and words a clash as the record's page would. */
export function useRecordEdit(
  view: ResourceView,
): SendEdit<ResourceView['api']['update']> {
  const words = useWords();
  return useEdit(view.api.update, (name, value) => {
    if (name === 'status') {
      return statusMark(value as Status, words).label;
    }
    const field = fieldsOf(view, words).find(each => each.name === name);
    return (field?.inWords ?? field?.fact)?.(value, words) ?? undefined;
  });
}
