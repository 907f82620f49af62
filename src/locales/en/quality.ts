export const quality = {
  screens: {
    Quality: {
      title: 'Quality',
      help: 'Everyone can read the current revision of each document, and the audits. You also see the corrective and preventive actions that you own.\n\nPeople with the Quality role add and manage all of these. An administrator gives that role.',
    },
    QualityEntry: {
      title: 'Quality',
      help: 'A new revision replaces the document for everyone; only quality staff can still open the earlier ones.\n\nThe owner of an action moves its status here, and writes what was done with the pencil.',
    },
    QualityForm: {
      title: 'Quality',
      help: 'Save a document’s code and title first, then add its PDF on the page that opens. The owner of an action is notified.\n\nSaving needs a connection. If something is wrong, the message appears under its field and what you typed stays.',
    },
    QualityRevision: {
      title: 'Document',
      help: 'Scroll through the pages and zoom in to read. A copy that you save or share does not follow later revisions.',
    },
  },
  documents: {
    tab: 'Documents',
    singular: 'Document',
    add: 'Add document',
    empty: 'No documents yet',
    emptyHint:
      'Procedures and instructions appear here once quality staff publish them.',
  },
  actions: {
    tab: 'Actions',
    singular: 'Quality action',
    add: 'Add action',
    empty: 'No actions',
    emptyHint:
      'Corrective and preventive actions appear here for their owners and quality staff.',
  },
  audits: {
    tab: 'Audits',
    singular: 'Audit',
    add: 'Add audit',
    empty: 'No audits yet',
    emptyHint: 'Audits and their findings appear here.',
  },
  revision: 'Revision {{number}}',
  read: 'Open PDF',
  addRevision: 'Add revision',
  publish: 'Publish',
  whatChanged: 'What changed',
  earlier: 'Earlier revisions',
  overdue: 'Overdue',
  withdraw: 'Withdraw',
  withdrawTitle: 'Withdraw revision {{number}}?',
  withdrawMessage:
    'Its file is deleted. Staff then read the revision before it, if there is one.',
  noRevision:
    'Add the first revision as a PDF. Until then only quality staff see this document.',
  kinds: {
    corrective: 'Corrective',
    preventive: 'Preventive',
  },
  ownerAndDue: '{{name}} · Due {{date}}',
  finding: 'Finding',
  findingNumber: 'Finding {{position}}',
  addFinding: 'Add finding',
  findings_one: '{{count}} finding',
  findings_other: '{{count}} findings',
  severity: 'Severity',
  severities: {
    observation: 'Observation',
    minor: 'Minor',
    major: 'Major',
  },
};
