import {leaveCalendarApi} from '../../../contract/leave-calendar.ts';
import {read, write} from '../../platform/http/routes.ts';
import type {Module} from '../../platform/module.ts';
import {writeFeed} from './events.ts';
import {createLink, endLinks, holderOf, readLink} from './links.ts';

export const calendarFeedModule: Module = {
  routes: [
    read(leaveCalendarApi.feed, readLink),
    write(leaveCalendarApi.createFeed, createLink),
    write(leaveCalendarApi.revokeFeed, async tx => {
      await endLinks(tx, [tx.caller.id]);
      return {};
    }),
    read(leaveCalendarApi.readFeed, async (context, {token}) =>
      writeFeed({...context, ...(await holderOf(context, token))}),
    ),
  ],
  accessReset: (tx, memberId) => endLinks(tx, [memberId]),
  membersChanged: (tx, _, revisions) =>
    endLinks(
      tx,
      revisions.filter(({after}) => !after.active).map(({after}) => after.id),
    ),
};
