import type {ReplyOf} from '../../../contract/endpoint.ts';
import type {
  ServerStatus,
  serverStatusApi,
} from '../../../contract/server-status.ts';
import type {AccountReading} from '../../platform/context.ts';
import {brokenRule} from '../../platform/http/refusal.ts';
import {sendAtOnce} from '../../platform/mail/deliver-mail.ts';
import {reasonOf} from '../../platform/mail/smtp.ts';
import {version} from '../../platform/package-info.ts';
import {diskRoom} from '../../platform/storage/disk-room.ts';
import {lastBackupAt} from '../../platform/storage/last-backup.ts';
import {addressOf, mailQueue} from './server-status.queries.ts';

const noMailServer = brokenRule('mail_unavailable', {
  en: 'The server has no SMTP_URL, so it sends no e-mail.',
  tr: 'Sunucuda SMTP_URL ayarlı olmadığı için e-posta gönderilmiyor.',
});

const noAddress = brokenRule('no_email', {
  en: 'Add an e-mail address to your own record under People first.',
  tr: 'Önce Personel bölümünde kendi kaydınıza bir e-posta adresi ekleyin.',
});

const testMail = {
  en: {subject: 'Test e-mail', body: 'E-mail from this server reaches you:'},
  tr: {
    subject: 'Deneme e-postası',
    body: 'Bu sunucunun e-postaları size ulaşıyor:',
  },
};

export async function readStatus(
  context: AccountReading,
): Promise<ServerStatus> {
  const {settings, database, files} = context.services;
  return {
    version,
    database: database.engine,
    disk: await diskRoom(settings),
    last_backup_at: await lastBackupAt(files),
    mail: settings.smtpUrl ? await mailQueue(context) : null,
  };
}

export async function sendTestMail(
  context: AccountReading,
): Promise<ReplyOf<typeof serverStatusApi.testMail>> {
  const {settings} = context.services;
  if (!settings.smtpUrl) {
    throw noMailServer;
  }
  const recipient = await addressOf(context, context.caller.user_id);
  if (!recipient) {
    throw noAddress;
  }
  const {subject, body} = testMail[context.language];
  const mail = {recipient, subject, body: `${body} ${settings.publicUrl}`};
  const error = await sendAtOnce(settings, settings.smtpUrl, mail).then(
    () => null,
    reasonOf,
  );
  return {recipient, error};
}
