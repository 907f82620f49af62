export const services = {
  screens: {
    Services: {
      title: 'Services',
      help: 'Find a colleague, and see trainings, your meetings, job postings and the equipment assigned to you. Slide the tabs sideways to see them all.\n\nFor something you need from another team, open a service request and follow it here.',
    },
    ServiceEntry: {
      title: 'Services',
      help: 'If you may change this record, the pencil edits it and the menu deletes it.\n\nA service request is seen by whoever opened it, its assignee and the administrators. The assignee moves its status and writes the reply with the pencil. A meeting is seen only by its organiser and participants.',
    },
    ServiceForm: {
      title: 'Services',
      help: 'Participants and assignees are notified. If you do not know who should handle a service request, leave its assignee empty and an administrator will choose one.\n\nSaving needs a connection. If something is wrong, the message appears under its field and what you typed stays.',
    },
    AddressBook: {
      title: 'Address book',
      help: 'Search for a colleague, then tap the phone to call or the envelope to write. An administrator keeps the contact details.',
    },
  },
  addressBook: 'Address book',
  call: 'Call {{name}}',
  mail: 'E-mail {{name}}',
  noApp: 'This device has no app for that.',
  attending: 'You are a participant',
  unassigned: 'No assignee yet',
  trainings: {
    tab: 'Trainings',
    singular: 'Training',
    add: 'Add training',
    empty: 'No trainings yet',
    emptyHint: 'Planned trainings appear here.',
  },
  meetings: {
    tab: 'Meetings',
    singular: 'Meeting',
    add: 'Plan a meeting',
    empty: 'No meetings yet',
    emptyHint: 'Meetings that you plan or are invited to appear here.',
  },
  requests: {
    tab: 'Requests',
    singular: 'Service request',
    add: 'New request',
    empty: 'No service requests',
    emptyHint: 'Ask for a repair, equipment or a document, and follow it here.',
  },
  postings: {
    tab: 'Job postings',
    singular: 'Job posting',
    add: 'Add posting',
    empty: 'No job postings',
    emptyHint: 'Open positions appear here.',
  },
  inventory: {
    tab: 'Inventory',
    singular: 'Inventory item',
    add: 'Assign an item',
    empty: 'No assigned items',
    emptyHint: 'Equipment appears here once it is handed over.',
  },
};
