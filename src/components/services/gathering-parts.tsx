import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {wallClock} from '../../../contract/dates.ts';
import {instant} from '../../../contract/fields.ts';
import type {ItemOf} from '../../../contract/resources.ts';
import {
  gatheringActions,
  isAhead,
  type meetingApi,
} from '../../../contract/services.ts';
import {useConfirm} from '../../context/feedback';
import {useAction} from '../../hooks/use-action';
import {useFormat} from '../../hooks/use-format';
import {useGo} from '../../navigation/go';
import {skip, useRead, useWrite} from '../../store/api';
import {useDirectory, useMembership} from '../../store/session';
import {Button} from '../button';
import {DateTimeField} from '../form';
import {Notice} from '../notice';
import type {FieldKind, InputProps} from '../resources/view';
import {useSettled} from '../search-box';

type Gathering = ItemOf<typeof meetingApi>;

const hourMs = 3_600_000;

/** The most ids that a list in an address takes. */
const mostChecked = 100;

function EndInput(props: InputProps): ReactNode {
  const {zone} = useFormat();
  const start = Date.parse(
    useWatch({control: props.control, name: 'starts_at'}),
  );
  const defaultTime = start
    ? wallClock(new Date(start + hourMs), zone).time
    : undefined;
  return <DateTimeField {...props} defaultTime={defaultTime} />;
}

export const end: FieldKind<string | null> = {
  Input: EndInput,
  inWords: (value, {format}) => value && format.dateTime(value),
};

export function ClashNote({
  control,
  id,
}: Pick<InputProps, 'control'> & {id?: string}): ReactNode {
  const {t} = useTranslation();
  const {nameOf} = useDirectory();
  const plan = useWatch({control});
  const location = useSettled(plan.location ?? '');
  const starts_at = instant.safeParse(plan.starts_at).data;
  const {data} = useRead(
    gatheringActions.clashes,
    starts_at
      ? {
          starts_at,
          ends_at: instant.safeParse(plan.ends_at).data,
          location,
          assignee_ids: plan.assignee_ids?.slice(0, mostChecked),
          except: id,
        }
      : skip,
  );
  const names = data?.busy_ids.map(nameOf).join(', ');
  return (
    <>
      {data?.place_taken ? (
        <Notice
          tone="warning"
          text={t('services.placeTaken', {place: location})}
        />
      ) : null}
      {names ? (
        <Notice tone="warning" text={t('services.peopleBusy', {names})} />
      ) : null}
    </>
  );
}

export function TrainingButton({item}: {item: Gathering}): ReactNode {
  const {t} = useTranslation();
  const action = item.assignee_ids.includes(useMembership().id)
    ? 'leave'
    : 'join';
  const [send] = useWrite(gatheringActions[action]);
  const [run, busy] = useAction(() => send({id: item.id}));
  return isAhead(item, new Date()) ? (
    <Button
      mode={action === 'join' ? 'contained' : 'outlined'}
      busy={busy}
      onPress={() => run()}>
      {t(`services.trainings.${action}`)}
    </Button>
  ) : null;
}

export function DeclineButton({item}: {item: Gathering}): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const confirm = useConfirm();
  const me = useMembership().id;
  const [send] = useWrite(gatheringActions.decline);
  const label = t('services.meetings.decline');
  const [run, busy] = useAction(async () => {
    if (
      await confirm({
        title: item.title,
        message: t('services.meetings.declineMessage'),
        confirmLabel: label,
      })
    ) {
      await send({id: item.id});
      go.back();
    }
  });
  const isGuest = item.assignee_ids.includes(me) && item.organiser_id !== me;
  return isGuest && isAhead(item, new Date()) ? (
    <Button mode="outlined" busy={busy} onPress={() => run()}>
      {label}
    </Button>
  ) : null;
}
