import {randomUUID} from 'node:crypto';
import {
  accounts,
  admin,
  fresh,
  members,
  owner,
  secret,
  the,
  type Examples,
  type RecordKinds,
} from './example.ts';
import {filesOf} from './tasks.ts';

const pair = ['owner', 'colleague'];

/** The colleague writes to the owner, and everyone else to the colleague. */
const peer = ({office: {people}, me}) =>
  (me === people.colleague ? people.owner : people.colleague).id;

const sentFile = {id: the('message', sent => sent.attachments[0].id)};

const announcementFiles = filesOf('announcement', 'announcement', {
  readers: members,
  writers: admin,
});

export const communicationRecords: RecordKinds = {
  announcement: {from: 'POST /announcements'},
  'scheduled announcement': {
    from: 'POST /announcements',
    with: {published_at: '2099-01-01T09:00:00Z'},
    seenBy: admin,
  },
  ...announcementFiles.records,
  message: {from: 'POST /messages with a file', seenBy: pair},
  'draft file': {from: 'POST /attachments message', seenBy: pair},
};

const onAnnouncement = {id: the('announcement')};

export const communicationExamples: Examples = {
  'GET /announcements': {who: members, shows: 'announcement'},
  'GET /announcements scheduled': {
    who: admin,
    input: {only: 'scheduled'},
    shows: 'scheduled announcement',
  },
  'GET /announcements/:id': {who: members, input: onAnnouncement},
  'GET /announcements/:id scheduled': {
    who: admin,
    input: {id: the('scheduled announcement')},
  },
  'POST /announcements': {who: admin, input: {title: secret, body: secret}},
  'PATCH /announcements/:id': {
    who: admin,
    input: {id: fresh('announcement'), pinned: true},
  },
  'DELETE /announcements/:id': {who: admin, input: {id: fresh('announcement')}},
  'POST /announcements/:id/read': {who: members, input: onAnnouncement},
  'GET /announcements/:id/readers': {who: admin, input: onAnnouncement},
  'POST /announcements/:id/remind': {who: admin, input: onAnnouncement},
  ...announcementFiles.examples,

  'POST /messages': {who: members, input: {threadId: peer, body: secret}},
  'POST /messages with a file': {
    who: owner,
    input: {threadId: peer, body: secret, attachmentIds: [fresh('draft file')]},
  },
  'POST /attachments message': {
    who: members,
    input: {owner_type: 'message', owner_id: () => randomUUID()},
    files: [{name: secret, content: 'Notes'}],
  },
  'GET /attachments/:id/file sent': {who: pair, input: sentFile},
  'GET /attachments/:id/file unsent': {
    who: owner,
    input: {id: the('draft file')},
  },
  'GET /messages/unread': {who: members},
  'GET /threads': {who: members, shows: 'message'},
  'GET /threads/:id/messages': {
    who: members,
    input: {id: peer},
    shows: 'message',
  },
  'GET /threads/:id/read': {who: members, input: {id: peer}},
  'POST /threads/:id/read': {who: members, input: {id: peer}},

  'GET /notifications': {who: members, input: {limit: 500}},
  'GET /notifications/unread': {who: members},
  'POST /notifications/read': {who: members},
  'GET /me/pushes': {
    who: accounts,
    input: {after: '00000000-0000-0000-0000-000000000000'},
  },
  'GET /notification-prefs': {who: accounts},
  'PUT /notification-prefs': {
    who: accounts,
    input: {items: [{type: 'other', in_app: true, push: true, email: false}]},
  },
};
