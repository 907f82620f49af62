import {useRef, type ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type * as z from 'zod';
import {
  announcementApi,
  newAnnouncement,
  type Announcement,
} from '../../../contract/announcements.ts';
import {AttachmentList} from '../../components/files/attachment-list';
import {DraftAttachments} from '../../components/files/draft-attachments';
import {useAttachmentDraft} from '../../components/files/use-attachment-draft';
import {
  DateTimeField,
  Form,
  SwitchField,
  TextField,
  useEndpointForm,
} from '../../components/form';
import {Loaded} from '../../components/loaded';
import {Notice} from '../../components/notice';
import {Screen} from '../../components/screen';
import {SectionTitle} from '../../components/text';
import {useGo} from '../../navigation/go';
import {useEdit} from '../../hooks/use-edit';
import {skip, useRead, useWrite} from '../../store/api';

type Values = z.input<typeof newAnnouncement>;

function Editor({existing}: {existing?: Announcement}): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const draft = useAttachmentDraft();
  const [create] = useWrite(announcementApi.create);
  const update = useEdit(announcementApi.update);
  const form = useEndpointForm(newAnnouncement, {
    title: existing?.title ?? '',
    body: existing?.body ?? '',
    published_at: existing?.published_at ?? null,
    pinned: existing?.pinned ?? false,
    needs_confirmation: existing?.needs_confirmation ?? false,
  });
  const {control} = form;
  const isOut = existing?.scheduled === false;
  const isTimed = Boolean(useWatch({control, name: 'published_at'}));
  // If its files cannot be queued, saving again must not publish a second one.
  const createdId = useRef<string>(undefined);

  const save = async (values: Values, began: Values): Promise<void> => {
    if (existing) {
      const published_at = isOut ? undefined : values.published_at;
      await update({...values, published_at, id: existing.id}, began);
      return go.back();
    }
    const id = (createdId.current ??= (await create(values)).id);
    await draft.attachTo({owner_type: 'announcement', owner_id: id});
    go.replace('AnnouncementDetail', {id});
  };

  const sendLabel = t(
    isTimed ? 'announcements.schedule' : 'announcements.publish',
  );
  return (
    <Form
      form={form}
      onSubmit={save}
      submitLabel={isOut ? undefined : sendLabel}>
      {isOut ? (
        <Notice tone="info" text={t('announcements.form.alreadyOut')} />
      ) : null}
      <TextField
        control={control}
        name="title"
        label={t('announcements.form.title')}
      />
      <TextField
        control={control}
        name="body"
        label={t('announcements.form.body')}
        multiline
      />
      {isOut ? null : (
        <DateTimeField
          control={control}
          name="published_at"
          label={t('announcements.form.publishAt')}
          {...(!isTimed && {hint: t('announcements.form.publishAtHint')})}
          defaultTime="09:00"
          optional
        />
      )}
      <SwitchField
        control={control}
        name="pinned"
        label={t('announcements.pin')}
      />
      <SwitchField
        control={control}
        name="needs_confirmation"
        label={t('announcements.form.askConfirmation')}
        hint={t('announcements.form.askConfirmationHint')}
      />
      <SectionTitle title={t('announcements.form.files')} />
      {existing ? (
        <AttachmentList
          access="manage"
          owner={{owner_type: 'announcement', owner_id: existing.id}}
        />
      ) : (
        <DraftAttachments draft={draft} />
      )}
    </Form>
  );
}

export default function AnnouncementForm({id}: {id?: string}): ReactNode {
  const {t} = useTranslation();
  const read = useRead(announcementApi.get, id ? {id} : skip);
  return (
    <Screen title={id && t('announcements.form.editTitle')}>
      {id ? (
        <Loaded read={read}>{item => <Editor existing={item} />}</Loaded>
      ) : (
        <Editor />
      )}
    </Screen>
  );
}
