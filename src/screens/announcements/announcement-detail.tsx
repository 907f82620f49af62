import {useIsFocused} from '@react-navigation/native';
import {useEffect, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  announcementApi,
  awaitsConfirmation,
  type Announcement,
} from '../../../contract/announcements.ts';
import type {Actions} from '../../components/action-menu';
import {AnnouncementFiles} from '../../components/announcements/announcement-files';
import {Button} from '../../components/button';
import {Divider} from '../../components/divider';
import {Loaded} from '../../components/loaded';
import {Notice} from '../../components/notice';
import {Row} from '../../components/rows';
import {Screen} from '../../components/screen';
import {StatusChip} from '../../components/status-chip';
import {Linked} from '../../components/linked-text';
import {Muted, Text} from '../../components/text';
import {useAction} from '../../hooks/use-action';
import {useFormat} from '../../hooks/use-format';
import {useConfirm, useToast} from '../../context/feedback';
import {useGo} from '../../navigation/go';
import {useRead, useWrite} from '../../store/api';
import {useOnline} from '../../store/connection';
import {useDirectory, useMayCall, useMembership} from '../../store/session';
import {layout} from '../../styles';
import {useAppTheme} from '../../themes';

function useMarkRead(id: string, item: Announcement | undefined): void {
  const [send] = useWrite(announcementApi.markRead);
  const online = useOnline();
  const isDue =
    useIsFocused() && online && item?.read_at === null && !item.scheduled;
  useEffect(() => {
    if (isDue) {
      // After a failure it stays unread, and the next opening tries again.
      send({id}).catch(() => undefined);
    }
  }, [id, isDue, send]);
}

function useEditorMenu(id: string, item: Announcement | undefined): Actions {
  const {t} = useTranslation();
  const go = useGo();
  const confirm = useConfirm();
  const toast = useToast();
  const [update] = useWrite(announcementApi.update);
  const [remove] = useWrite(announcementApi.withdraw);
  const [setPinned] = useAction((pinned: boolean) => update({id, pinned}));
  const [withdraw] = useAction(async () => {
    const agreed = await confirm({
      title: t('announcements.withdrawTitle'),
      message: t('announcements.withdrawMessage'),
      confirmLabel: t('announcements.withdraw'),
      danger: true,
    });
    if (agreed) {
      await remove({id});
      toast.show(t('announcements.withdrawn'));
      go.back();
    }
  });
  if (!useMayCall(announcementApi.update) || !item) {
    return [];
  }
  return [
    {
      icon: 'pencil-outline',
      label: t('common.edit'),
      onPress: () => go.to('AnnouncementForm', {id}),
    },
    {
      icon: item.pinned ? 'pin-off-outline' : 'pin-outline',
      label: t(item.pinned ? 'announcements.unpin' : 'announcements.pin'),
      onPress: () => setPinned(!item.pinned),
    },
    {
      icon: 'delete-outline',
      label: t('announcements.withdraw'),
      onPress: withdraw,
    },
  ];
}

function ConfirmButton({id}: {id: string}): ReactNode {
  const {t} = useTranslation();
  const [send] = useWrite(announcementApi.markRead);
  const [confirm, busy] = useAction(() => send({id, confirmed: true}));
  return (
    <Button mode="contained" icon="check" busy={busy} onPress={() => confirm()}>
      {t('announcements.confirm')}
    </Button>
  );
}

function Readership({item}: {item: Announcement}): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  if (!item.readership || item.scheduled) {
    return null;
  }
  const {done, waiting} = item.readership;
  const measure = item.needs_confirmation ? 'confirmed' : 'opened';
  return (
    <View style={layout.bleed}>
      <Divider />
      <Row
        icon="account-check-outline"
        title={t(`announcements.readers.${measure}.summary`, {
          done,
          total: done + waiting,
        })}
        description={t('announcements.readers.seeWho')}
        onPress={() => go.to('AnnouncementReaders', {id: item.id})}
      />
    </View>
  );
}

function Article({item}: {item: Announcement}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const format = useFormat();
  const {nameOf} = useDirectory();
  const me = useMembership().id;
  const time = format.dateTime(item.published_at);
  const byline = [
    nameOf(item.author_id),
    !item.scheduled && time,
    item.edited_at &&
      t('announcements.editedAt', {
        time: format.inline.dateTime(item.edited_at),
      }),
  ];
  return (
    <>
      {item.scheduled ? (
        <Notice
          tone="info"
          icon="clock-outline"
          text={t('announcements.scheduledNotice', {time})}
        />
      ) : null}
      <Text
        selectable
        role="heading"
        aria-level={2}
        variant="headlineSmall"
        style={{color: colors.primary}}>
        {item.title}
      </Text>
      <View style={layout.wrap}>
        <Muted variant="bodyMedium" style={layout.shrink}>
          {byline.filter(Boolean).join(' · ')}
        </Muted>
        {item.pinned ? (
          <StatusChip
            tone="neutral"
            icon="pin"
            label={t('announcements.pinned')}
          />
        ) : null}
      </View>
      <Divider />
      <Text selectable variant="bodyLarge">
        <Linked text={item.body} />
      </Text>
      <AnnouncementFiles id={item.id} />
      {item.needs_confirmation && item.confirmed_at && item.author_id !== me ? (
        <Notice
          tone="success"
          text={t('announcements.confirmedAt', {
            time: format.inline.dateTime(item.confirmed_at),
          })}
        />
      ) : null}
      <Readership item={item} />
    </>
  );
}

export default function AnnouncementDetail({id}: {id: string}): ReactNode {
  const read = useRead(announcementApi.get, {id});
  const menu = useEditorMenu(id, read.data);
  useMarkRead(id, read.data);
  const asks =
    read.data && awaitsConfirmation(read.data) && !read.data.scheduled;
  return (
    <Screen read={read} menu={menu} footer={asks && <ConfirmButton id={id} />}>
      <Loaded read={read}>{item => <Article item={item} />}</Loaded>
    </Screen>
  );
}
