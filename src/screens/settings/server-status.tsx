import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {ReplyOf} from '../../../contract/endpoint.ts';
import {
  serverStatusApi,
  type DiskRoom,
  type ServerStatus,
} from '../../../contract/server-status.ts';
import {Button} from '../../components/button';
import {Card} from '../../components/card';
import {Loaded} from '../../components/loaded';
import {Meter} from '../../components/meter';
import {Notice} from '../../components/notice';
import {Fact} from '../../components/rows';
import {Screen} from '../../components/screen';
import {Text} from '../../components/text';
import {useAction} from '../../hooks/use-action';
import {useFormat} from '../../hooks/use-format';
import {useRead, useWrite} from '../../store/api';

const engineNames = {sqlite: 'SQLite', postgres: 'PostgreSQL'};
const oldBackupMs = 7 * 24 * 3_600_000;

function Disk({disk}: {disk: DiskRoom}): ReactNode {
  const {t} = useTranslation();
  const {bytes} = useFormat();
  const {state, free_bytes, total_bytes, reserve_bytes} = disk;
  return (
    <Card title={t('serverStatus.disk')}>
      <Meter
        label={t('serverStatus.room', {
          free: bytes(free_bytes),
          total: bytes(total_bytes),
        })}
        fraction={1 - free_bytes / total_bytes}
      />
      {state !== 'ok' && (
        <Notice
          tone={state === 'low' ? 'warning' : 'danger'}
          text={t(`serverStatus.${state}`, {reserve: bytes(reserve_bytes)})}
        />
      )}
    </Card>
  );
}

function Backup({at}: {at: string | null}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const [openedAt] = useState(Date.now);
  return (
    <Card title={t('serverStatus.backup')}>
      {at && <Text>{format.dateTime(at)}</Text>}
      {(!at || openedAt - Date.parse(at) > oldBackupMs) && (
        <Notice
          tone="warning"
          text={t(at ? 'serverStatus.oldBackup' : 'serverStatus.noBackup')}
        />
      )}
    </Card>
  );
}

function MailQueue({mail}: Pick<ServerStatus, 'mail'>): ReactNode {
  const {t} = useTranslation();
  const [send] = useWrite(serverStatusApi.testMail);
  const [tried, setTried] =
    useState<ReplyOf<typeof serverStatusApi.testMail>>();
  const [sendTest, busy] = useAction(async () => {
    setTried(undefined);
    setTried(await send({}));
  });
  if (!mail) {
    return (
      <Card title={t('serverStatus.mail')}>
        <Text>{t('serverStatus.noMail')}</Text>
      </Card>
    );
  }
  return (
    <Card
      title={t('serverStatus.mail')}
      actions={
        <Button busy={busy} onPress={() => sendTest()}>
          {t('serverStatus.sendTest')}
        </Button>
      }>
      <Fact label={t('serverStatus.waiting')}>{mail.waiting}</Fact>
      <Fact label={t('serverStatus.failed')}>{mail.failed}</Fact>
      <Fact label={t('serverStatus.lastError')}>{mail.last_error}</Fact>
      {tried && (
        <Notice
          tone={tried.error ? 'danger' : 'success'}
          text={t(
            tried.error ? 'serverStatus.notSent' : 'serverStatus.sent',
            tried,
          )}
        />
      )}
    </Card>
  );
}

export default function ServerStatusScreen(): ReactNode {
  const {t} = useTranslation();
  const read = useRead(serverStatusApi.get, {});
  return (
    <Screen read={read}>
      <Loaded read={read}>
        {({version, database, disk, last_backup_at, mail}) => (
          <>
            <Card title={t('serverStatus.server')}>
              <Fact label={t('serverStatus.version')}>{version}</Fact>
              <Fact label={t('serverStatus.database')}>
                {engineNames[database]}
              </Fact>
            </Card>
            <Disk disk={disk} />
            <Backup at={last_backup_at} />
            <MailQueue mail={mail} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
