import type {ReactNode} from 'react';
import {
  FormProvider,
  useFieldArray,
  useFormContext,
  useWatch,
} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  chainApi,
  leaveChainApi,
  maxChainLength,
  type Chain,
  type ChainLink,
  type LeaveChain,
} from '../../../contract/approval-chains.ts';
import {linkKinds, type SubjectType} from '../../../contract/approvals.ts';
import {useEdit} from '../../hooks/use-edit';
import {layout} from '../../styles';
import {Button, IconButton} from '../button';
import {
  FormDialog,
  MemberField,
  NumberField,
  SelectField,
  useEndpointForm,
} from '../form';
import {useLinkNames} from './use-link-names';

/** The steps of a chain, inside a `FormProvider`. */
function StepFields({type}: {type: SubjectType}): ReactNode {
  const {t} = useTranslation();
  const {kindName} = useLinkNames(type);
  const {control} = useFormContext<Pick<Chain, 'steps'>>();
  const {fields, append, remove} = useFieldArray({control, name: 'steps'});
  const steps = useWatch({control, name: 'steps'});
  return (
    <>
      {fields.map(({id}, index) => (
        <View key={id} style={layout.row}>
          <View style={[layout.fill, layout.stack]}>
            <SelectField
              control={control}
              name={`steps.${index}.kind`}
              label={t('approvalsAdmin.chains.step', {order: index + 1})}
              options={linkKinds.map(value => ({
                value,
                label: kindName(value),
              }))}
            />
            {steps[index]?.kind === 'member' ? (
              <MemberField
                control={control}
                name={`steps.${index}.member_id`}
                label={t('approvalsAdmin.person')}
              />
            ) : null}
            {type === 'leave' &&
            (fields.length > 1 || steps[index]?.above_days) ? (
              <NumberField
                control={control}
                name={`steps.${index}.above_days`}
                label={t('approvalsAdmin.chains.aboveDays')}
              />
            ) : null}
          </View>
          <IconButton
            icon="delete-outline"
            label={t('approvalsAdmin.chains.remove', {order: index + 1})}
            disabled={fields.length === 1}
            onPress={() => remove(index)}
          />
        </View>
      ))}
      <Button
        icon="plus"
        disabled={fields.length >= maxChainLength}
        onPress={() => append({kind: 'admin', member_id: null})}>
        {t('approvalsAdmin.chains.add')}
      </Button>
    </>
  );
}

/** Words the two chains of a clash. */
function useChainText(
  type: SubjectType,
): (field: string, steps: unknown) => string {
  const {linkName} = useLinkNames(type);
  return (_, steps) => (steps as ChainLink[]).map(linkName).join(' → ');
}

interface Props<Edited> {
  chain: Edited;
  title: string;
  onDismiss: () => void;
}

export function ChainDialog({chain, ...dialog}: Props<Chain>): ReactNode {
  const send = useEdit(chainApi.set, useChainText(chain.subject_type));
  const form = useEndpointForm(chainApi.set, chain);
  return (
    <FormDialog {...dialog} form={form} onSubmit={send}>
      <FormProvider {...form}>
        <StepFields type={chain.subject_type} />
      </FormProvider>
    </FormDialog>
  );
}

export function LeaveChainDialog({
  chain,
  ...dialog
}: Props<LeaveChain>): ReactNode {
  const send = useEdit(leaveChainApi.set, useChainText('leave'));
  const form = useEndpointForm(leaveChainApi.set, chain);
  return (
    <FormDialog {...dialog} form={form} onSubmit={send}>
      <FormProvider {...form}>
        <StepFields type="leave" />
      </FormProvider>
    </FormDialog>
  );
}
