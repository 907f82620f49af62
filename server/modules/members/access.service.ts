import type {ParsedInputOf} from '../../../contract/endpoint.ts';
import type {memberApi} from '../../../contract/members.ts';
import {belongsOnlyTo, replacePassword} from '../accounts/accounts.service.ts';
import {issueLink, issueLinks, revokeLinks} from '../accounts/links.ts';
import {noPassword} from '../accounts/passwords.ts';
import {sealOnMail} from '../accounts/payslip-seals.ts';
import {audit} from '../audit/audit.ts';
import type {Caller, MemberWriting} from '../../platform/context.ts';
import {Download} from '../../platform/http/download.ts';
import {brokenRule, clash, forbidden} from '../../platform/http/refusal.ts';
import type {Staging} from '../../platform/http/routes.ts';
import {queueMail} from '../../platform/mail/queue-mail.ts';
import {loadOrganisation} from '../organisations/organisations.queries.ts';
import {workerPool} from '../../platform/workers/worker-pool.ts';
import {invitationMail, resetMail} from './access-mails.ts';
import {tellOfAccess} from './access-notices.ts';
import type {SheetTasks} from './invitation-sheet.worker.ts';
import {allMemberRows, loadMemberRow} from './members.queries.ts';
import type {MemberRow} from '../../schema/tables/members.ts';

const runSheetTask = workerPool<SheetTasks>(
  'invitation-sheet',
  import.meta.url,
);

/** These results hold live links, so no copy is kept for a repeat of the request. */
function commitSecretly<Result>(
  {commit}: Staging<Caller>,
  work: (tx: MemberWriting) => Promise<Result>,
): Promise<Result> {
  return commit(work, {keepReply: false});
}

async function invite(
  tx: MemberWriting,
  id: string | undefined,
  isWanted: (member: MemberRow) => boolean,
): Promise<(MemberRow & {url: string})[]> {
  const {org_id} = tx.caller;
  const people = id
    ? [await loadMemberRow(tx, org_id, id)]
    : await allMemberRows(tx, org_id);
  const invited = people.filter(
    member => member.active && !member.user_id && isWanted(member),
  );
  const [first] = invited;
  if (!first) {
    throw clash('nobody_to_invite', {
      en: 'There is nobody to invite this way.',
      tr: 'Bu yolla davet edilecek kimse yok.',
    });
  }
  await audit(tx, {
    area: 'people',
    subject_id: id ?? org_id,
    summary:
      invited.length === 1
        ? {
            en: `Issued an invitation for ${first.display_name}`,
            tr: `${first.display_name} için davet oluşturuldu`,
          }
        : {
            en: `Issued invitations for ${invited.length} people`,
            tr: `${invited.length} kişi için davet oluşturuldu`,
          },
  });
  return issueLinks(
    tx,
    'invite',
    invited.map(member => ({...member, membership_id: member.id})),
  );
}

export async function mailInvitations(
  tx: MemberWriting,
  {id}: {id?: string},
): Promise<{sent: number}> {
  if (!tx.services.settings.smtpUrl) {
    throw brokenRule('no_mail_server', {
      en: 'This server has no mail server set (SMTP_URL). Print the invitations instead.',
      tr: 'Bu sunucuda e-posta ayarı (SMTP_URL) yok. Davetleri yazdırarak dağıtın.',
    });
  }
  const organisation = await loadOrganisation(tx, tx.caller.org_id);
  const invited = await invite(tx, id, member => member.email !== null);
  await queueMail(
    tx,
    invited.map(member => invitationMail(organisation, member, member.url)),
  );
  return {sent: invited.length};
}

export async function invitationSheet(
  context: Staging<Caller>,
  {id, without_email}: ParsedInputOf<typeof memberApi.invitationSheet>,
): Promise<Download> {
  const {name, locale} = await loadOrganisation(context, context.caller.org_id);
  const invited = await commitSecretly(context, tx =>
    invite(tx, id, member => !(without_email && member.email)),
  );
  const cards = invited.map(({display_name, login, staff_no, url}) => ({
    display_name,
    login,
    staff_no,
    url,
  }));
  const pdf = await runSheetTask('drawSheet', {
    organisation: name,
    language: locale,
    cards,
  });
  return new Download(Buffer.from(pdf), {
    name: locale === 'tr' ? 'davetler.pdf' : 'invitations.pdf',
    mime: 'application/pdf',
    size: pdf.length,
  });
}

async function newLinkFor(
  tx: MemberWriting,
  {id, org_id, user_id}: MemberRow,
  mailedTo: string | null,
): Promise<string> {
  await revokeLinks(tx, [id]);
  if (!user_id) {
    return issueLink(tx, 'invite', {membership_id: id});
  }
  if (!(await belongsOnlyTo(tx, user_id, org_id))) {
    throw forbidden({
      en: 'This account is also used outside this organisation, so its access cannot be reset here. Whoever runs the server can do it, with the recover command.',
      tr: 'Bu hesap kurum dışında da kullanıldığı için erişimi buradan sıfırlanamaz. Sunucu yöneticisi bunu recover komutuyla yapabilir.',
    });
  }
  await replacePassword(tx, user_id, {password_hash: noPassword});
  for (const module of tx.services.modules) {
    await module.accessReset?.(tx, id);
  }
  await tellOfAccess(tx, [id], {
    en: `${tx.caller.display_name} reset your access`,
    tr: `${tx.caller.display_name} erişiminizi sıfırladı`,
  });
  const sealed_until = mailedTo
    ? await sealOnMail(tx, user_id, mailedTo)
    : tx.now.toISOString();
  return issueLink(tx, 'reset', {
    membership_id: id,
    user_id,
    sealed_until,
    ends_second_factor: true,
  });
}

export function resetAccess(
  context: Staging<Caller>,
  {id}: {id: string},
): Promise<{url: string | null}> {
  return commitSecretly(context, async tx => {
    const member = await loadMemberRow(tx, tx.caller.org_id, id);
    if (!member.active) {
      throw clash('member_inactive', {
        en: 'Reactivate this person first.',
        tr: 'Önce kişiyi yeniden etkinleştirin.',
      });
    }
    // The link opens the person's account, so HR is shown it only if it cannot be e-mailed.
    const mailed = Boolean(
      member.user_id && member.email && tx.services.settings.smtpUrl,
    );
    const url = await newLinkFor(tx, member, mailed ? member.email : null);
    if (mailed) {
      await queueMail(tx, [
        resetMail(await loadOrganisation(tx, member.org_id), member, url),
      ]);
    }
    await audit(tx, {
      area: 'people',
      subject_id: id,
      summary: {
        en: `Reset the access of ${member.display_name}; the link was ${mailed ? 'e-mailed' : 'shown to the administrator'}`,
        tr: `${member.display_name} için erişim sıfırlandı; bağlantı ${mailed ? 'e-postayla gönderildi' : 'kurum yöneticisine gösterildi'}`,
      },
    });
    return {url: mailed ? null : url};
  });
}
