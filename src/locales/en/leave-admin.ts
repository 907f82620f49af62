export const leaveAdmin = {
  screens: {
    AdminLeaveRequests: {
      title: 'Leave requests',
      help: 'Every leave request in the organisation. Open one to cancel or shorten it, add a document or print its form.\n\nA request that you file for someone is checked against their balance and follows the usual approval chain, unless you record it as approved.',
    },
    AdminLeaveBalances: {
      title: 'Leave balances',
      help: 'Remaining is entitled less used and pending. Yearly grants and carry-over follow from the leave type, so the turn of the year needs no action.\n\nOpen a ledger to see every line behind a balance. An adjustment adds or takes days with a reason that the person can read; it cannot take days that are already booked. Opening balances come with the people import.\n\nA person’s menu allows an advance, records days that do not count as service and prints their register. For a leaver it prints the statement of unused days and marks them as paid out. The two buttons print the registers of everyone in the chosen department or site.',
    },
    AdminLeaveTypes: {
      title: 'Leave types',
      help: 'A yearly type has a balance, a per-event type limits each request, and the rest have no limit. A change to a yearly type holds from this year or the next, and shows whose balance changes before it is saved; a cap first applies to what this year passes on.\n\nThe preset figures for marriage, bereavement and paternity leave come from secondary sources. Confirm them against the law and your agreements.',
    },
    AdminHolidays: {
      title: 'Holidays',
      help: 'A holiday costs no leave, and a half-day holiday, which begins at 13:00, costs half a day.\n\nWhen you add, change or remove one, pending and future leave is counted again and its owners are told. You see whose balance changes first. Approved days that have passed stay as they were, unless you give the day back.',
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
    moreFor: 'More: {{name}}',
    advance: 'Advance',
    next: 'Next grant',
    days: 'Days',
    hours: 'Hours',
    daysHint: 'Wholes or halves. A minus sign takes them away.',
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
    unit: 'Counted in',
    aYear: {days: 'Days a year', hours: 'Hours a year'},
    perEvent: {days: 'Days per event', hours: 'Hours per event'},
    grantOn: 'Granted',
    new_year: 'On 1 January',
    anniversary: 'On the hire anniversary',
    anniversaryHint: 'Someone with no hire date gets the days on 1 January.',
    proRata: 'Pro rata',
    proRataHint:
      'A twelfth for each whole month employed, in proportion to the days worked a week.',
    appliesFrom: 'These terms apply',
    fromYear: 'From {{year}}',
    service: 'Counts as service',
    serviceHint:
      'If not, each day of it postpones the person’s annual leave anniversary.',
    notService: 'Does not count as service',
    cap: 'Carry-over cap',
    capHint:
      'Leave it empty to carry over everything. Days that the law grants never lapse.',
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
    replaces: '{{date}} is already a holiday: {{name}}. Saving replaces it.',
    giveBack: 'Give the day back',
    giveBackHint:
      'This date has passed. Those who were on leave then get the day back.',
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
  effect: {
    title: 'What this changes',
    people_one: 'One person’s balance changes.',
    people_other: '{{count}} people’s balances change.',
    nobody: 'No balance changes.',
    recounted_one: 'One request is counted again, and its owner is told.',
    recounted_other:
      '{{count}} requests are counted again, and their owners are told.',
    apply: 'Apply',
    back: 'Go back',
    notSaved: 'Nothing has been saved yet.',
  },
  offer: {
    title: 'New terms for annual leave',
    turkey:
      'The Labour Law grants annual leave on each hire anniversary, and unpaid leave postpones that date. Your organisation still has the terms that it was set up with. See each person’s balance before and after, then decide.',
    elsewhere:
      'New organisations grant annual leave in proportion to the months employed and the days worked a week. Yours still has the terms that it was set up with. See each person’s balance before and after, then decide.',
    effect:
      'Annual leave follows the new terms from {{year}}. Unpaid leave, past leave included, stops counting as service, and any missing preset types are added.',
    see: 'See the effect from {{year}}',
    keep: 'Keep our terms',
    keepMessage:
      'This offer goes away. You can still change the terms in Leave types.',
  },
  advance: {
    action: 'Allow an advance',
    title: 'Advance: {{name}}',
    how: 'The balance rises now. What is used comes off the next grant, and the rest ends then.',
  },
  gaps: {
    action: 'Days not counted as service',
    title: 'Days not counted: {{name}}',
    how: 'Each calendar day postpones this and every later anniversary. Unpaid leave and time between two employments are counted by themselves. Enter sickness only beyond the notice period plus six weeks.',
    cause: 'Cause',
    causes: {
      sickness: 'Sickness',
      military: 'Military service',
      force_majeure: 'Force majeure',
      absence: 'Unexcused absence',
      other: 'Other',
    },
  },
  papers: {
    pdf: 'Register (PDF)',
    xlsx: 'Register (Excel)',
    all: {pdf: 'Registers (PDF)', xlsx: 'Registers (Excel)'},
    statement: 'Leaver’s statement',
    payOut: 'Mark as paid out',
    payOutMessage:
      'A “paid out” line closes the annual leave of {{name}} at the figure on the leaver’s statement. No money is sent.',
    paidOut: 'The unused leave of {{name}} is marked as paid out.',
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
