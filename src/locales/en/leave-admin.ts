export const leaveAdmin = {
  screens: {
    AdminLeaveRequests: {
      title: 'Leave requests',
      help: 'Every leave request in the organisation. Open one to cancel or shorten it, add a document or print its form.\n\nA request that you file for someone is checked against their balance and follows the usual approval chain, unless you record it as approved.',
    },
    AdminLeaveBalances: {
      title: 'Leave balances',
      help: 'Remaining is entitled less used and pending. Yearly grants and carry-over follow from the leave type, so the turn of the year needs no action.\n\nOpen a ledger to see every line behind a balance. An adjustment adds or takes days with a reason that the person can read; it cannot take days that are already booked. Opening balances come with the people import.',
    },
    AdminLeaveTypes: {
      title: 'Leave types',
      help: 'A yearly type has a balance, a per-event type limits each request, and the rest have no limit. A change to a yearly type holds from this year on, and a cap first applies to what this year passes on.\n\nThe preset figures for marriage, bereavement and paternity leave come from secondary sources. Confirm them against the law and your agreements.',
    },
    AdminHolidays: {
      title: 'Holidays',
      help: 'A holiday costs no leave, and a half-day holiday, which begins at 13:00, costs half a day.\n\nWhen you add, change or remove one, pending and future leave is counted again and its owners are told. Approved days that have passed stay as they were.',
    },
    AdminOrganisation: {
      title: 'Organisation and work week',
      help: 'The work week decides which days count as leave. A person can have a week of their own in their record. Changing it counts pending and future leave again.\n\nThe time zone decides what “today” is for everyone. The server’s operator can also create further organisations here.',
    },
  },
  showMore: 'Show more',
  requests: {
    file: 'File for someone',
    status: 'Status',
    none: 'No requests match',
  },
  balances: {
    staffNo: 'Staff no',
    hired: 'Hire date',
    actions: 'Actions',
    left: '{{name}} (inactive)',
    advanced: '{{days}} advanced',
    ledgerOf: 'Ledger: {{name}}',
    adjustFor: 'Adjust: {{name}}',
    now: '{{type}} {{year}}: {{days}} left now.',
    days: 'Days',
    daysHint: 'Whole or half days. A minus sign takes days away.',
    reasonHint: 'The person can read this in their ledger.',
  },
  types: {
    add: 'Add a leave type',
    edit: 'Edit the leave type',
    nameTr: 'Name in Turkish',
    nameEn: 'Name in English',
    limit: 'Limit',
    rules: 'Rules',
    limits: {
      yearly: 'Yearly balance',
      per_event: 'Per event',
      unlimited: 'No limit',
    },
    annualDays: 'Days a year',
    eventDays: 'Days per event',
    grantOn: 'Granted',
    new_year: 'On 1 January',
    anniversary: 'On the hire anniversary',
    anniversaryHint: 'Someone with no hire date gets the days on 1 January.',
    cap: 'Carry-over cap',
    capHint: 'Leave it empty to carry over everything.',
    capped: 'Carries over at most {{days}}',
    uncapped: 'Carries over in full',
    law: 'Legal minimum by service and age',
    lawHint:
      'Turkish Labour Law 4857, article 53: 14 days, 20 above five years of service, 26 from fifteen; at least 20 at 18 or under and 50 or over.',
    document: 'Asks for a document',
    health: 'Health data',
    healthHint:
      'Only the employee and administrators see the note and documents. Turning this off shows earlier ones to approvers too.',
    active: 'In use',
    retired: 'Retired',
  },
  holidays: {
    add: 'Add a holiday',
    edit: 'Edit the holiday',
    date: 'Date',
    name: 'Name',
    half: 'Half day, from 13:00',
    whole: 'Whole day',
    editOne: 'Edit: {{date}}',
    removeOne: 'Remove: {{date}}',
    removeTitle: 'Remove this holiday?',
    removeMessage:
      '{{date}} becomes an ordinary day, and pending and future leave on it is counted again.',
    missing:
      'No holidays are entered for {{year}}, so leave counts them as working days.',
    draft:
      'The list for your country is a draft: moved, regional and lunar days may be wrong. Compare each year with the official calendar.',
    source: 'Preloaded from date-holidays, under CC BY-SA 4.0.',
    none: 'No holidays in {{year}}',
  },
  organisation: {
    name: 'Name',
    language: 'Default language',
    zone: 'Time zone',
    country: 'Country',
    countryHint:
      'A two-letter code such as TR. Its holidays are loaded; leave it empty for none.',
    week: 'Work week',
    saturday:
      'Does Saturday count as a day of leave? Turkish case law counts it unless the contract says otherwise. Choose the days and save.',
    create: 'Create an organisation',
    created: '{{name}} was created, with you as its administrator.',
  },
};
