import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {leaveCalendarApi} from '../../../contract/leave-calendar.ts';
import {useConfirm, useToast} from '../../context/feedback';
import {passOnLink} from '../../services/pass-on-link';
import {useRead, useWrite} from '../../store/api';
import {Button} from '../button';
import {Dialog} from '../dialog';
import {Muted, Text} from '../text';
import {useAction} from '../../hooks/use-action';
import {useFormat} from '../../hooks/use-format';

/** The private iCalendar link. The server keeps only its hash, so it shows once. */
export function CalendarLink({onDismiss}: {onDismiss: () => void}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const madeAt = useRead(leaveCalendarApi.feed, {}).data?.created_at;
  const [create] = useWrite(leaveCalendarApi.createFeed);
  const [revoke] = useWrite(leaveCalendarApi.revokeFeed);
  const [url, setUrl] = useState<string>();
  const mayEndLink = (confirmLabel: string): Promise<boolean> =>
    confirm({
      title: t('leave.link.endTitle'),
      message: t('leave.link.endMessage'),
      confirmLabel,
      danger: true,
    });
  const [make, making] = useAction(async () => {
    if (!madeAt || (await mayEndLink(t('leave.link.renew')))) {
      setUrl((await create({})).url);
    }
  });
  const [end, ending] = useAction(async () => {
    if (await mayEndLink(t('leave.link.revoke'))) {
      await revoke({});
      setUrl(undefined);
    }
  });
  const [passOn] = useAction(async (link: string) => {
    if ((await passOnLink(link)) === 'copied') {
      toast.show(t('leave.link.copied'));
    }
  });
  return (
    <Dialog
      title={t('leave.link.title')}
      onDismiss={onDismiss}
      actions={
        <>
          <Button onPress={onDismiss}>{t('common.close')}</Button>
          {madeAt ? (
            <Button danger busy={ending} onPress={() => end()}>
              {t('leave.link.revoke')}
            </Button>
          ) : null}
          {url ? (
            <Button mode="contained" onPress={() => passOn(url)}>
              {t('leave.link.copy')}
            </Button>
          ) : (
            <Button mode="outlined" busy={making} onPress={() => make()}>
              {t(madeAt ? 'leave.link.renew' : 'leave.link.create')}
            </Button>
          )}
        </>
      }>
      <Muted variant="bodyMedium">
        {t(url ? 'leave.link.shownOnce' : 'leave.link.about')}
      </Muted>
      {url ? (
        <Text selectable variant="bodyMedium">
          {url}
        </Text>
      ) : null}
      {madeAt ? (
        <Muted>
          {t('leave.link.made', {when: format.inline.dateTime(madeAt)})}
        </Muted>
      ) : null}
    </Dialog>
  );
}
