import * as z from 'zod';
import {editEndpoint} from './edits.ts';
import {endpoint, fileReply} from './endpoint.ts';
import {nothing} from './fields.ts';
import {memberApi, memberChanges, memberLabels} from './members.ts';

const {reply} = memberApi.get;

export const ownRecordApi = {
  get: endpoint({
    method: 'GET',
    path: '/me/record',
    summary: 'My personnel record',
    access: 'member',
    input: nothing,
    reply,
    topics: ['members'],
    confidential: true,
  }),
  update: editEndpoint({
    method: 'PATCH',
    path: '/me/record',
    summary: 'Correct my phone number, or hide it from colleagues',
    access: 'member',
    input: memberChanges
      .pick({phone: true})
      .extend({phone_hidden: z.boolean().optional()}),
    reply,
    topics: ['members'],
    labels: memberLabels,
    confidential: true,
  }),
  file: endpoint({
    method: 'GET',
    path: '/me/record/file',
    summary: 'What is recorded about me, as a workbook',
    access: 'member',
    input: nothing,
    reply: fileReply,
    topics: [],
    confidential: true,
  }),
};
