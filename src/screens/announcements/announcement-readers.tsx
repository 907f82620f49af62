import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  announcementApi,
  readerStates,
  type Reader,
  type ReaderState,
} from '../../../contract/announcements.ts';
import {Avatar} from '../../components/avatar';
import {List} from '../../components/list';
import {Row} from '../../components/rows';
import {Screen} from '../../components/screen';
import {Tabs} from '../../components/tabs';
import {useAction} from '../../hooks/use-action';
import {useFormat} from '../../hooks/use-format';
import {useConfirm, useToast} from '../../context/feedback';
import {useRead, useReadPages, useWrite} from '../../store/api';

function ReaderRow({
  reader,
  asked,
}: {
  reader: Reader;
  asked: boolean;
}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const {display_name, read_at, confirmed_at, joined} = reader;
  const describe = (): string => {
    if (asked && confirmed_at) {
      return t('announcements.readers.confirmedAt', {
        time: format.inline.dateTime(confirmed_at),
      });
    }
    if (read_at) {
      return t('announcements.readers.openedAt', {
        time: format.inline.dateTime(read_at),
      });
    }
    return t(`announcements.readers.${joined ? 'notOpened' : 'notJoined'}`);
  };
  return (
    <Row
      left={<Avatar name={display_name} />}
      title={display_name}
      description={describe()}
    />
  );
}

export default function AnnouncementReaders({id}: {id: string}): ReactNode {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const toast = useToast();
  const [state, setState] = useState<ReaderState>('waiting');
  const {data: item} = useRead(announcementApi.get, {id});
  const read = useReadPages(announcementApi.readers, {id, state});
  const [send] = useWrite(announcementApi.remind);
  const asked = item?.needs_confirmation ?? false;
  const counts = item?.readership;
  const [remind, busy] = useAction(async () => {
    const agreed = await confirm({
      title: t('announcements.readers.remindTitle'),
      message: t('announcements.readers.remindMessage', {
        count: counts?.waiting ?? 0,
      }),
      confirmLabel: t('common.send'),
    });
    if (agreed) {
      const {reminded} = await send({id});
      toast.show(t('announcements.readers.reminded', {count: reminded}));
    }
  });
  const options = readerStates.map(value => ({
    value,
    label:
      t(`announcements.readers.${asked ? 'confirmed' : 'opened'}.${value}`) +
      (counts ? ` (${counts[value]})` : ''),
  }));
  return (
    <Screen
      scroll={false}
      subtitle={item?.title}
      top={<Tabs options={options} value={state} onChange={setState} />}
      fab={
        state === 'waiting' &&
        read.items.length > 0 && {
          icon: 'bell-ring-outline',
          label: t('announcements.readers.remind'),
          disabled: busy,
          onPress: remind,
        }
      }>
      <List
        rows
        items={read.items}
        read={read}
        keyOf={reader => reader.membership_id}
        renderItem={reader => <ReaderRow reader={reader} asked={asked} />}
        empty={{
          icon: 'account-check-outline',
          title: t(`announcements.readers.empty.${state}`),
        }}
      />
    </Screen>
  );
}
