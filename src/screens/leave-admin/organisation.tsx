import {useEffect, useState, type ReactNode} from 'react';
import {FormProvider} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {isSameValue} from '../../../contract/edits.ts';
import {
  mondayToFriday,
  organisationApi,
  type Organisation,
} from '../../../contract/organisations.ts';
import {Button} from '../../components/button';
import {
  Form,
  FormDialog,
  TextField,
  useEndpointForm,
} from '../../components/form';
import {OrganisationFields} from '../../components/leave-admin/organisation-fields';
import {useEffectCheck} from '../../components/leave-admin/use-effect-check';
import {Loaded} from '../../components/loaded';
import {Notice} from '../../components/notice';
import {Fact} from '../../components/rows';
import {Screen} from '../../components/screen';
import {useToast} from '../../context/feedback';
import {useEdit} from '../../hooks/use-edit';
import {useRead, useWrite} from '../../store/api';
import {useMayCall} from '../../store/session';

interface SettingsProps {
  organisation: Organisation;
  refresh: () => unknown;
}

function Settings({organisation, refresh}: SettingsProps): ReactNode {
  const {t} = useTranslation();
  const toast = useToast();
  const update = useEdit(organisationApi.update);
  const {name, locale, time_zone, work_days, country} = organisation;
  const form = useEndpointForm(organisationApi.update, {
    name,
    locale,
    time_zone,
    work_days,
  });
  const {check, dialog} = useEffectCheck();
  const {reset, formState} = form;
  // A newer copy replaces the form's values, unless something has been typed.
  useEffect(() => {
    if (!formState.isDirty) {
      reset({name, locale, time_zone, work_days});
    }
  }, [reset, formState.isDirty, name, locale, time_zone, work_days]);
  return (
    <Form
      form={form}
      onSubmit={async (values, began) => {
        if (!isSameValue(values.work_days, began.work_days)) {
          await check({work_days: values.work_days});
        }
        await update(values, began);
        await refresh();
        toast.show(t('common.saved'));
      }}>
      {country === 'TR' && !organisation.work_week_confirmed ? (
        <Notice tone="warning" text={t('leaveAdmin.organisation.saturday')} />
      ) : null}
      <FormProvider {...form}>
        <OrganisationFields />
      </FormProvider>
      <Fact label={t('leaveAdmin.organisation.country')}>{country}</Fact>
      {dialog}
    </Form>
  );
}

function CreateDialog({onDismiss}: {onDismiss: () => void}): ReactNode {
  const {t} = useTranslation();
  const toast = useToast();
  const [create] = useWrite(organisationApi.create);
  const form = useEndpointForm(organisationApi.create, {
    name: '',
    locale: 'tr',
    time_zone: 'Europe/Istanbul',
    country: 'TR',
    work_days: mondayToFriday,
  });
  return (
    <FormDialog
      form={form}
      title={t('leaveAdmin.organisation.create')}
      onSubmit={async values => {
        const {name} = await create(values);
        toast.show(t('leaveAdmin.organisation.created', {name}));
      }}
      onDismiss={onDismiss}>
      <FormProvider {...form}>
        <OrganisationFields />
      </FormProvider>
      <TextField
        autoCapitalize="characters"
        control={form.control}
        name="country"
        label={t('leaveAdmin.organisation.country')}
        hint={t('leaveAdmin.organisation.countryHint')}
      />
    </FormDialog>
  );
}

export default function AdminOrganisation(): ReactNode {
  const {t} = useTranslation();
  const read = useRead(organisationApi.get, {});
  const isOperator = useMayCall(organisationApi.create);
  const [creating, setCreating] = useState(false);
  return (
    <Screen read={read}>
      <Loaded read={read}>
        {organisation => (
          <Settings organisation={organisation} refresh={read.refresh} />
        )}
      </Loaded>
      {isOperator ? (
        <Button icon="plus" mode="outlined" onPress={() => setCreating(true)}>
          {t('leaveAdmin.organisation.create')}
        </Button>
      ) : null}
      {creating && <CreateDialog onDismiss={() => setCreating(false)} />}
    </Screen>
  );
}
