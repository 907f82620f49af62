import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Member} from '../../../contract/members.ts';
import {ownRecordApi} from '../../../contract/own-record.ts';
import {Avatar} from '../../components/avatar';
import {Button} from '../../components/button';
import {Card} from '../../components/card';
import {useSaveReply} from '../../components/files/use-save-reply';
import {
  FormDialog,
  SwitchField,
  TextField,
  useEndpointForm,
} from '../../components/form';
import {Loaded} from '../../components/loaded';
import {
  EmploymentFacts,
  PersonalFacts,
} from '../../components/people/record-facts';
import {Screen} from '../../components/screen';
import {Muted} from '../../components/text';
import {useEdit} from '../../hooks/use-edit';
import {useRead} from '../../store/api';

function PhoneDialog({
  me: {phone, phone_hidden},
  onDismiss,
}: {
  me: Member;
  onDismiss: () => void;
}): ReactNode {
  const {t} = useTranslation();
  const update = useEdit(ownRecordApi.update);
  const form = useEndpointForm(ownRecordApi.update, {phone, phone_hidden});
  return (
    <FormDialog
      title={t('ownRecord.changePhone')}
      form={form}
      onSubmit={update}
      onDismiss={onDismiss}>
      <TextField
        control={form.control}
        name="phone"
        label={t('ownRecord.phone')}
        inputMode="tel"
      />
      <SwitchField
        control={form.control}
        name="phone_hidden"
        label={t('ownRecord.hidePhone')}
        hint={t('ownRecord.hidePhoneHint')}
      />
    </FormDialog>
  );
}

export default function OwnRecord(): ReactNode {
  const {t} = useTranslation();
  const read = useRead(ownRecordApi.get, {});
  const [save, saving] = useSaveReply(ownRecordApi.file);
  const [editing, setEditing] = useState(false);
  return (
    <Screen read={read}>
      <Loaded read={read}>
        {me => (
          <>
            <Card
              title={me.display_name}
              left={<Avatar name={me.display_name} />}>
              <EmploymentFacts person={me} />
            </Card>
            <Card
              title={t('ownRecord.personal')}
              actions={
                <Button icon="phone-outline" onPress={() => setEditing(true)}>
                  {t('ownRecord.changePhone')}
                </Button>
              }>
              <PersonalFacts person={me} />
              <Muted>{t('ownRecord.askHr')}</Muted>
            </Card>
            <Card
              title={t('ownRecord.copy')}
              actions={
                <Button
                  mode="contained"
                  icon="download-outline"
                  busy={saving}
                  onPress={() => save({})}>
                  {t('ownRecord.download')}
                </Button>
              }>
              <Muted variant="bodyMedium">{t('ownRecord.copyText')}</Muted>
            </Card>
            {editing ? (
              <PhoneDialog me={me} onDismiss={() => setEditing(false)} />
            ) : null}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
