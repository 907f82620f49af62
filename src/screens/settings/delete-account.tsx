import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {deletionApi} from '../../../contract/deletion.ts';
import {Button} from '../../components/button';
import {Card} from '../../components/card';
import {Loaded} from '../../components/loaded';
import {Notice} from '../../components/notice';
import {Screen} from '../../components/screen';
import {Text} from '../../components/text';
import {useAction} from '../../hooks/use-action';
import {useFormat} from '../../hooks/use-format';
import {useConfirm} from '../../context/feedback';
import {useRead, useWrite} from '../../store/api';
import {useMembership} from '../../store/session';

export default function DeleteAccount(): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const {org_name} = useMembership();
  const read = useRead(deletionApi.mine, {});
  const [sendRequest] = useWrite(deletionApi.ask);
  const [sendWithdrawal] = useWrite(deletionApi.withdraw);
  const [withdraw, withdrawing] = useAction(() => sendWithdrawal({}));
  const [ask, asking] = useAction(async () => {
    const sure = await confirm({
      title: t('settings.deletion.askTitle'),
      message: t('settings.deletion.askMessage'),
      confirmLabel: t('common.send'),
      danger: true,
    });
    if (sure) {
      await sendRequest({});
    }
  });
  return (
    <Screen read={read}>
      <Card title={org_name}>
        <Text variant="bodyMedium">{t('settings.deletion.erased')}</Text>
        <Text variant="bodyMedium">{t('settings.deletion.kept')}</Text>
      </Card>
      <Loaded read={read}>
        {({request}) =>
          request ? (
            <>
              <Notice
                tone="warning"
                text={t('settings.deletion.waiting', {
                  date: format.date(format.dateOf(request.created_at)),
                })}
              />
              <Button
                mode="outlined"
                busy={withdrawing}
                onPress={() => withdraw()}>
                {t('settings.deletion.withdraw')}
              </Button>
            </>
          ) : (
            <Button danger mode="contained" busy={asking} onPress={() => ask()}>
              {t('settings.deletion.ask')}
            </Button>
          )
        }
      </Loaded>
    </Screen>
  );
}
