import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {
  identityProviderApi,
  type ProviderSettings,
} from '../../../contract/identity-providers.ts';
import {Button} from '../../components/button';
import {Card} from '../../components/card';
import {
  Form,
  SwitchField,
  TextField,
  useEndpointForm,
} from '../../components/form';
import {Loaded} from '../../components/loaded';
import {Screen} from '../../components/screen';
import {Text} from '../../components/text';
import {useAction} from '../../hooks/use-action';
import {useConfirm, useToast} from '../../context/feedback';
import {useRead, useWrite} from '../../store/api';

const blank = {
  label: '',
  issuer: '',
  client_id: '',
  client_secret: '',
  login_claim: 'email',
  accept_unverified: false,
};
const verbatim = {autoCapitalize: 'none', autoCorrect: false} as const;

function ProviderForm({
  provider,
}: Pick<ProviderSettings, 'provider'>): ReactNode {
  const {t} = useTranslation();
  const toast = useToast();
  const [save] = useWrite(identityProviderApi.set);
  const form = useEndpointForm(identityProviderApi.set, {
    ...blank,
    ...provider,
  });
  const {control} = form;
  return (
    <Form
      form={form}
      onSubmit={async values => {
        await save(values);
        toast.show(t('common.saved'));
      }}>
      <TextField
        control={control}
        name="label"
        label={t('settings.provider.label')}
      />
      <TextField
        {...verbatim}
        control={control}
        name="issuer"
        inputMode="url"
        label={t('settings.provider.issuer')}
      />
      <TextField
        {...verbatim}
        control={control}
        name="client_id"
        label={t('settings.provider.clientId')}
      />
      <TextField
        secureTextEntry
        autoComplete="new-password"
        control={control}
        name="client_secret"
        label={t('settings.provider.clientSecret')}
        hint={provider ? t('settings.provider.secretHint') : undefined}
      />
      <TextField
        {...verbatim}
        control={control}
        name="login_claim"
        label={t('settings.provider.claim')}
        hint={t('settings.provider.claimHint')}
      />
      <SwitchField
        control={control}
        name="accept_unverified"
        label={t('settings.provider.unverified')}
        hint={t('settings.provider.unverifiedHint')}
      />
    </Form>
  );
}

function TestCard(): ReactNode {
  const {t} = useTranslation();
  const [start] = useWrite(identityProviderApi.test);
  const [test, busy] = useAction(async () => {
    await Linking.openURL((await start({})).url);
  });
  return (
    <Card
      title={t('settings.provider.testTitle')}
      subtitle={t('settings.provider.testHint')}>
      <Button busy={busy} onPress={() => test()}>
        {t('settings.provider.test')}
      </Button>
    </Card>
  );
}

function RemoveButton(): ReactNode {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [send] = useWrite(identityProviderApi.remove);
  const [remove, busy] = useAction(async () => {
    const sure = await confirm({
      title: t('settings.provider.removeTitle'),
      message: t('settings.provider.removeMessage'),
      confirmLabel: t('common.remove'),
      danger: true,
    });
    if (sure) {
      await send({});
    }
  });
  return (
    <Button danger busy={busy} onPress={() => remove()}>
      {t('settings.provider.remove')}
    </Button>
  );
}

export default function IdentityProvider(): ReactNode {
  const {t} = useTranslation();
  const read = useRead(identityProviderApi.get, {});
  return (
    <Screen>
      <Loaded read={read}>
        {({provider, redirect_uri}) => (
          <>
            <Card
              title={t('settings.provider.redirect')}
              subtitle={t('settings.provider.redirectHint')}>
              <Text selectable variant="bodyMedium">
                {redirect_uri}
              </Text>
            </Card>
            <ProviderForm key={provider?.issuer} provider={provider} />
            {provider ? <TestCard /> : null}
            {provider ? <RemoveButton /> : null}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
