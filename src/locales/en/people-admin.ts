export const peopleAdmin = {
  screens: {
    AdminSetup: {
      title: 'Set-up',
      help: 'Five steps bring a new organisation in. Each is ticked when it has really been done, here or on its own page.\n\nThe approval step counts as done once people have managers, since by default the manager decides.',
    },
    AdminPeople: {
      title: 'People',
      help: 'Everyone in the organisation. Search by name, position, login or staff number, and open a person to change their record or their access.\n\nTo add many people, import a spreadsheet. The export can be edited and imported again.',
    },
    AdminPeopleImport: {
      title: 'Import people',
      help: 'Choose an XLSX or CSV file with a header row in Turkish or English. Only the name is required. A column that is not recognised can be matched in the preview.\n\nYou see a preview before anything is saved, and a file with problems saves nothing.\n\nPeople are recognised by national id, staff number or e-mail address, so importing again only applies what changed. An empty cell or a missing column never erases anything.',
    },
    AdminInvitations: {
      title: 'Invitations',
      help: 'A person joins by opening their own invitation and choosing a password. It works once, for 14 days.\n\nWhoever opens it becomes that person and can read their payslips, so hand a printed code to its owner only. To cancel a lost one, open the person and get a new link.',
    },
    AdminNewPerson: {
      title: 'Add a person',
      help: 'Only the name and the login are required. Someone with no e-mail address signs in with a user name, such as ayse.kaya.\n\nAfter saving, you can e-mail or print their invitation.',
    },
    AdminPerson: {
      title: 'Person',
      help: 'The person’s record, leave, overtime, payslip receipts and inventory in one place.\n\nRecord leaving shows what will happen before it ends their employment. Undo the leaving is for a mistake, and Rehire for someone who comes back. Resetting access signs the person out everywhere and gives them a link to choose a new password. All of this is logged.\n\nA link that you hand over, or that goes to an address that you changed, does not open earlier payslips. The person sees a code on them, which a colleague who is not an administrator enters under Payslips.',
    },
    AdminPayslips: {
      title: 'Payslip publishing',
      help: 'Choose the month, then upload what your payroll program gives you: one PDF for everyone, a PDF per person, or a ZIP of them.\n\nPages are matched to people by staff number or national id. Nobody sees anything until you have checked the matches and published.\n\nAfter publishing, only the owner can open a payslip. You see who has opened and acknowledged theirs.',
    },
    AdminPayslipUpload: {
      title: 'Check and publish',
      help: 'Matched pages go to the person shown. Suggested pages match only by name, and wait for you to confirm them. Unmatched pages go to nobody, unless you look at them and choose the person. Missing people have no page in this upload.\n\nPeople who have left or have not joined cannot open theirs, so print those first.\n\nPublishing delivers every matched payslip at once, or none if something fails.\n\nAn upload that is not published is deleted after 14 days.',
    },
    AdminPayslipPart: {
      title: 'Unpublished pages',
      help: 'These pages are exactly what their owner would receive. You can open them only until the upload is published.',
    },
    AdminPayslipMonth: {
      title: 'Payslips of a month',
      help: 'Shows who has a payslip for this month and who has opened it, acknowledged it or objected. You cannot open it yourself.\n\nReminders go to those who have not acknowledged, at most once a day. The menu saves the month’s receipts as PDF or XLSX.\n\nUse a person’s menu to upload a missing payslip, replace a wrong one or withdraw it.',
    },
  },
  setUp: {
    cardTitle: 'Finish setting up',
    next: 'Next: {{step}}',
    progress: '{{done}} of {{total}} steps done',
    done: 'Done',
    withoutSaturday: 'Monday to Friday',
    withSaturday: 'Monday to Saturday',
    work_week: {
      title: 'Work week',
      why: 'Does Saturday count as a day of leave? In Turkey it does, unless the contract says otherwise.',
      action: 'Another week',
    },
    people: {
      title: 'People',
      why: 'Bring in the list that you already keep in Excel.',
      action: 'Import people',
    },
    invitations: {
      title: 'Invitations',
      why: 'By e-mail, or on paper as QR codes. Done when the first person joins.',
      action: 'Invite people',
    },
    chain: {
      title: 'Approval chain',
      why: 'Each person’s manager decides, unless you set a longer chain.',
      action: 'Set the chain',
    },
    payslips: {
      title: 'First payslips',
      why: 'Upload the PDF from your payroll program, and it is split per person.',
      action: 'Upload payslips',
    },
  },
  people: {
    filters: {
      active: 'Active',
      not_joined: 'Not joined',
      inactive: 'Deactivated',
    },
    empty: {
      active: 'Nobody is here yet',
      not_joined: 'Everyone has joined',
      inactive: 'Nobody is deactivated',
    },
    export: 'Export as {{format}}',
  },
  person: {
    name: 'Full name',
    login: 'E-mail or user name',
    loginHint: 'What they sign in with.',
    staffNo: 'Staff no',
    staffNoHint: 'As on their payslip.',
    position: 'Position',
    manager: 'Manager',
    roles: 'Roles',
    rolesHint: 'Everyone is an employee. An administrator does the HR work.',
    hireDate: 'Hire date',
    birthDate: 'Birth date',
    workDays: 'Own work days',
    daysVary: 'Working days vary',
    daysVaryHint:
      'For shift work: they tick their working days on each request for leave.',
    workDaysHint: 'Choose none to follow the organisation’s week.',
    phone: 'Phone',
    email: 'Contact e-mail',
    emailHint:
      'Only if it differs from the login. If their mailbox has changed, change the login instead.',
  },
  access: {
    joined: {title: 'Has joined', text: 'Signs in as {{login}}'},
    not_joined: {
      title: 'Has not joined yet',
      text: 'Give them an invitation to choose a password.',
    },
    inactive: {
      title: 'Deactivated',
      text: 'Cannot sign in. The records are kept.',
    },
    reset: 'Reset access',
    resetText:
      '{{name}} is signed out everywhere, their password stops working, and they get a link to choose a new one. If the link is shown to you, their earlier payslips stay sealed until a colleague confirms who holds the account. This is logged.',
    resetMailed: 'The link is queued for sending to their e-mail address.',
    newLink: 'Get a new link',
    newLinkText:
      'Earlier invitations for {{name}}, printed or e-mailed, stop working.',
    handOver:
      'Copy this link and give it to this person only. It works once, and is not shown again.',
    link: 'Link',
    print: 'Print a QR code',
    mail: 'E-mail the invitation',
  },
  invite: {
    waiting_one: '{{count}} of {{total}} people has not joined yet.',
    waiting_other: '{{count}} of {{total}} people have not joined yet.',
    byMail: 'By e-mail',
    mailText:
      'Everyone who has an address and has not joined gets their own link.',
    noMail:
      'This server cannot send e-mail. Whoever runs it can set SMTP_URL; until then, print the invitations.',
    mailAll_one: 'E-mail {{count}} person',
    mailAll_other: 'E-mail {{count}} people',
    mailed_one: '{{count}} invitation is queued for sending',
    mailed_other: '{{count}} invitations are queued for sending',
    onPaper: 'On paper',
    paperText:
      'A PDF with a card for each person: their name, login and QR code. Print it, cut it up, and hand each card to its owner.',
    printAll: 'For everyone ({{count}})',
    printWithoutEmail: 'For those without e-mail ({{count}})',
  },
  months: {
    period: 'Month',
    dropTitle: 'Drop the payslips for {{month}} here',
    dropHint:
      'One PDF for everyone, a PDF per person, or a ZIP. You check the matches before anything is published.',
    choose: 'Choose files',
    sending: 'Uploading: {{percent}}%',
    title: 'Months',
    empty: 'No payslips have been published yet.',
    unpublished: 'Not published',
    checkIt: 'Check the upload and publish it',
  },
  month: {
    nobody: 'Nobody is in this group',
    upload: 'Upload a payslip',
    uploadText:
      '{{file}} becomes the {{month}} payslip of {{name}}, who is notified.',
    publishAnyway: 'Publish anyway',
    replace: 'Replace',
    replaceText:
      '{{file}} replaces the {{month}} payslip of {{name}}, who is asked to acknowledge it. The earlier file is deleted, and its receipt is kept.',
    withdraw: 'Withdraw',
    withdrawText:
      'The {{month}} payslip of {{name}} is deleted. This cannot be undone.',
    withdrawAll: 'Withdraw the whole month',
    withdrawAllText:
      'Every payslip for {{month}} is deleted. The receipts of those that were opened are kept. This cannot be undone.',
  },
  upload: {
    reading: 'Reading the pages: {{percent}}%',
    readingHint:
      'You can leave this page. The upload will wait for you under its month.',
    failed: 'The upload could not be read',
    empty: {
      matched: 'No page was matched',
      unmatched: 'Every page has an owner',
      missing: 'Everyone gets a payslip',
    },
    checkNumbers:
      'Check that people’s staff numbers or national ids are the ones on the payslips.',
    pages_one: '{{file}}, page {{from}}',
    pages_other: '{{file}}, pages {{from}}–{{to}}',
    numbers: 'Staff no {{numbers}}',
    noStaffNo: 'Has no staff number',
    by: {file_name: 'By file name', hand: 'Chosen by hand'},
    look: 'Look',
    assign: 'Choose the person',
    leaveOut: 'Leave out',
    leftOut: 'You left this out.',
    whose: 'Whose payslip is this?',
    mergeTitle: 'Add these pages to their payslip?',
    merge: 'Add the pages',
    findPerson: 'Name, staff number or national id',
    misdated_one:
      '{{count}} payslip says {{printed}}, but would be published for {{month}}. If the month is wrong, discard this upload and start again.',
    misdated_other:
      '{{count}} payslips name another month, such as {{printed}}, but would be published for {{month}}. If the month is wrong, discard this upload and start again.',
    continuable_one:
      '{{count}} page with no staff number follows someone’s payslip. Is it their second page?',
    continuable_other:
      '{{count}} pages with no staff number follow someone’s payslip. Are they second pages?',
    join: 'Join pages',
    joinText:
      'Each of these pages goes to the owner of the page before it. Look at the last one first: it may hold the company’s totals.',
    publish_one: 'Publish {{count}} payslip',
    publish_other: 'Publish {{count}} payslips',
    publishTitle: 'Publish {{month}}?',
    publishNow: 'Publish',
    outcome: {
      matched_one:
        '{{count}} person gets their payslip and is notified. You cannot open it afterwards.',
      matched_other:
        '{{count}} people get their payslips and are notified. You cannot open them afterwards.',
      replacing_one: '{{count}} published payslip is replaced.',
      replacing_other: '{{count}} published payslips are replaced.',
      unmatched_one: '{{count}} unmatched page or file is deleted.',
      unmatched_other: '{{count}} unmatched pages or files are deleted.',
      missing_one: '{{count}} person still has no payslip.',
      missing_other: '{{count}} people still have no payslip.',
    },
    published_one: '{{count}} payslip published',
    published_other: '{{count}} payslips published',
    discard: 'Delete the upload',
    discardText:
      'The files and your corrections are deleted. Published payslips stay.',
  },
};
