import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {addDays} from '../../../contract/dates.ts';
import type {InputOf} from '../../../contract/endpoint.ts';
import {date} from '../../../contract/fields.ts';
import {leaveApi, type LeaveDetail} from '../../../contract/leave.ts';
import {useAction} from '../../hooks/use-action';
import {useWrite} from '../../store/api';
import {Button} from '../button';
import {DateField, FormDialog, TextField, useEndpointForm} from '../form';
import {Muted} from '../text';

type Wish = 'cancel' | 'shorten';

interface Props {
  leave: LeaveDetail;
}

const shortening = leaveApi.askToCancel.input.extend({end: date});

function AskDialog({
  leave,
  wish,
  onDismiss,
}: Props & {wish: Wish; onDismiss: () => void}): ReactNode {
  const {t} = useTranslation();
  const [ask] = useWrite(leaveApi.askToCancel);
  const isShortening = wish === 'shorten';
  const form = useEndpointForm<InputOf<typeof leaveApi.askToCancel>>(
    isShortening ? shortening : leaveApi.askToCancel,
    {
      id: leave.id,
      end: isShortening ? addDays(leave.end, -1) : null,
      reason: '',
    },
  );
  return (
    <FormDialog
      form={form}
      title={t(`leave.ask.${wish}`)}
      submitLabel={t('leave.ask.send')}
      onSubmit={values => ask(values)}
      onDismiss={onDismiss}>
      <Muted variant="bodyMedium">{t('leave.ask.message')}</Muted>
      {isShortening && (
        <DateField
          control={form.control}
          name="end"
          label={t('leave.ask.newEnd')}
        />
      )}
      <TextField
        multiline
        control={form.control}
        name="reason"
        label={t('common.reason')}
        hint={leave.health ? t('leave.healthReasonHint') : undefined}
      />
    </FormDialog>
  );
}

/** What the owner of approved leave can do when plans change. */
export function AskToCancel({leave}: Props): ReactNode {
  const {t} = useTranslation();
  const [wish, setWish] = useState<Wish>();
  const [send] = useWrite(leaveApi.withdrawAsk);
  const [keep, busy] = useAction(() => send({id: leave.id}));
  return (
    <>
      {leave.asked_change && (
        <Button mode="outlined" busy={busy} onPress={() => keep()}>
          {t('leave.ask.keep')}
        </Button>
      )}
      {leave.may_ask_to_cancel && leave.start < leave.end && (
        <Button mode="outlined" onPress={() => setWish('shorten')}>
          {t('leave.ask.shorten')}
        </Button>
      )}
      {leave.may_ask_to_cancel && (
        <Button danger mode="outlined" onPress={() => setWish('cancel')}>
          {t('leave.ask.cancel')}
        </Button>
      )}
      {wish && (
        <AskDialog
          leave={leave}
          wish={wish}
          onDismiss={() => setWish(undefined)}
        />
      )}
    </>
  );
}
