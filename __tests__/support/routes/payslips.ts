import {randomUUID} from 'node:crypto';
import {memberApi} from '../../../contract/members.ts';
import {payslipBatchApi} from '../../../contract/payslip-batches.ts';
import {payslipApi} from '../../../contract/payslips.ts';
import {pdfOf, uploadMonth} from '../payslips.ts';
import {afterReset} from '../sign-in.ts';
import {
  admin,
  fresh,
  members,
  month,
  owner,
  pdf,
  person,
  the,
  type Examples,
  type RecordKinds,
} from './example.ts';

const period = payslip => payslip.period;

async function part({office}) {
  const {id} = await office.the('upload');
  const {items} = await office.people.admin.call(payslipBatchApi.parts, {id});
  return items[0].id;
}

async function openedPayslip({office}) {
  const {id} = await office.make('payslip');
  await office.people.owner.call(payslipApi.pdf, {id});
  return id;
}

async function uploadForNewcomer({office, serial}) {
  const {admin: hr} = office.people;
  const staff_no = `N${serial}`;
  await hr.call(memberApi.create, {
    login: `newcomer.${randomUUID()}`,
    display_name: 'New Comer',
    staff_no,
  });
  const content = await pdfOf([`Sicil No: ${staff_no}`]);
  return (await uploadMonth(hr, month({serial}), [{name: 'a.pdf', content}]))
    .id;
}

async function sealedColleague({office}) {
  const colleague = await office.join();
  const {admin: hr} = office.people;
  // With no address, the link is shown to the administrator.
  await hr.call(memberApi.update, {id: colleague.id, email: null});
  const files = [{name: 'payslip.pdf', content: await pdfOf(['Net'])}];
  const {id, membership_id} = await hr.call(
    payslipApi.publish,
    {membership_id: colleague.id, period: '1900-01'},
    {files},
  );
  const again = await afterReset(hr, colleague);
  return {
    membership_id,
    code: (await again.call(payslipApi.get, {id})).seal_code,
  };
}

export const payslipRecords: RecordKinds = {
  payslip: {from: 'POST /admin/payslips', seenBy: owner},
  upload: {from: 'POST /admin/payslip-batches', seenBy: admin},
};

const onUpload = {who: admin, input: {id: the('upload')}};

export const payslipExamples: Examples = {
  'GET /payslips': {who: members, shows: 'payslip'},
  'GET /payslips/:id': {who: owner, input: {id: the('payslip')}},
  'GET /payslips/:id/pdf': {who: owner, input: {id: the('payslip')}},
  'POST /payslips/:id/acknowledge': {
    who: owner,
    input: {id: openedPayslip, objection: 'Example'},
  },
  'POST /payslip-confirmations': {
    who: members.filter(name => name !== 'admin'),
    input: sealedColleague,
  },
  'GET /admin/payslip-months': {who: admin, shows: 'upload'},
  'GET /admin/payslips': {who: admin, input: {period: the('payslip', period)}},
  'GET /admin/payslip-receipts': {
    who: admin,
    input: {membership_id: person('owner')},
  },
  'GET /admin/payslip-receipts/:period': {
    who: admin,
    input: {period: the('payslip', period)},
  },
  'POST /admin/payslip-months/:period/reminders': {
    who: admin,
    input: {period: the('payslip', period)},
  },
  'POST /admin/payslips': {
    who: admin,
    input: {membership_id: person('owner'), period: month},
    files: [pdf],
  },
  'DELETE /admin/payslips/:id': {who: admin, input: {id: fresh('payslip')}},
  'DELETE /admin/payslip-months/:period': {
    who: admin,
    input: {period: fresh('payslip', period)},
  },
  'POST /admin/payslip-batches': {
    who: admin,
    input: {period: month},
    files: [pdf],
  },
  'GET /admin/payslip-batches/:id': onUpload,
  'GET /admin/payslip-batches/:id/parts': onUpload,
  'GET /admin/payslip-batches/:id/missing': onUpload,
  'POST /admin/payslip-batches/:id/continue-pages': onUpload,
  'GET /admin/payslip-batches/:id/printout': {
    who: admin,
    input: {id: uploadForNewcomer},
  },
  'POST /admin/payslip-batches/:id/confirm-suggestions': {
    who: admin,
    input: {id: fresh('upload'), revision: 0},
  },
  'GET /admin/payslip-parts/:id/pdf': {who: admin, input: {id: part}},
  'PATCH /admin/payslip-parts/:id': {
    who: admin,
    input: {id: part, membership_id: person('owner')},
  },
  'POST /admin/payslip-batches/:id/publish': {
    who: admin,
    input: {id: fresh('upload'), revision: 0},
  },
  'DELETE /admin/payslip-batches/:id': {
    who: admin,
    input: {id: fresh('upload')},
  },
};
