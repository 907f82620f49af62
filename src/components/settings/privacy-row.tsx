import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {organisationApi} from '../../../contract/organisations.ts';
import {useEdit} from '../../hooks/use-edit';
import {useRead} from '../../store/api';
import {useMayCall, useMembership} from '../../store/session';
import {PrivacyNotice} from '../account/privacy-notice';
import {FormDialog, TextField, useEndpointForm} from '../form';
import {Row} from '../rows';

function Editor({
  text,
  onDismiss,
}: {
  text: string;
  onDismiss: () => void;
}): ReactNode {
  const {t} = useTranslation();
  const update = useEdit(organisationApi.update);
  const form = useEndpointForm(organisationApi.update, {privacy_notice: text});
  return (
    <FormDialog
      title={t('account.privacy.title')}
      form={form}
      onSubmit={update}
      onDismiss={onDismiss}>
      <TextField
        multiline
        control={form.control}
        name="privacy_notice"
        label={t('account.privacy.field')}
        hint={t('account.privacy.hint')}
      />
    </FormDialog>
  );
}

/** Opens the privacy notice, where an administrator can also write it. */
export function PrivacyRow(): ReactNode {
  const {t} = useTranslation();
  const [open, setOpen] = useState<'notice' | 'editor'>();
  const {org_id} = useMembership();
  const mayEdit = useMayCall(organisationApi.update);
  const {data, error} = useRead(organisationApi.privacyNotices, {});
  const text = data?.items.find(item => item.org_id === org_id)?.text ?? '';
  return (
    <>
      <Row
        icon="shield-account-outline"
        title={t('account.privacy.title')}
        onPress={() => setOpen('notice')}
      />
      {open === 'notice' ? (
        <PrivacyNotice
          notices={text ? [text] : []}
          failed={!data && error !== undefined}
          onEdit={mayEdit && data ? () => setOpen('editor') : undefined}
          onDismiss={() => setOpen(undefined)}
        />
      ) : null}
      {open === 'editor' ? (
        <Editor text={text} onDismiss={() => setOpen('notice')} />
      ) : null}
    </>
  );
}
