import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import * as z from 'zod';
import {
  distinctLabels,
  hasLabel,
  labelList,
  labelsAmong,
} from '../../../../contract/tasks-labels.ts';
import {ChipsField, FormDialog, useEndpointForm} from '../../form';
import {LabelsField} from '../labels-field';
import type {ChangeProps} from './use-edit-many';

const schema = z.object({added: labelList, removed: z.array(z.string())});

/** Adds some labels and takes others off. Each task keeps the rest of its own. */
export function LabelsDialog({tasks, edit, onDismiss}: ChangeProps): ReactNode {
  const {t} = useTranslation();
  const form = useEndpointForm(schema, {added: [], removed: []});
  const {control} = form;
  const carried = labelsAmong(tasks);
  const save = (values: z.input<typeof schema>): void => {
    const {added, removed} = schema.parse(values);
    edit(({labels}) => ({
      labels: distinctLabels([
        ...labels.filter(label => !hasLabel(removed, label)),
        ...added,
      ]),
    }));
  };
  return (
    <FormDialog
      {...{form, onDismiss}}
      title={t('manyTasks.addLabels')}
      onSubmit={save}>
      <LabelsField control={control} name="added" />
      {carried.length > 0 ? (
        <ChipsField
          multiple
          control={control}
          name="removed"
          label={t('manyTasks.removeLabels')}
          options={carried.map(label => ({value: label, label}))}
        />
      ) : null}
    </FormDialog>
  );
}
