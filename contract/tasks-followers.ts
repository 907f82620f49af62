import * as z from 'zod';
import {endpoint} from './endpoint.ts';
import {id} from './fields.ts';

/** Both lists hold only active members. */
const taskPeople = z.object({
  /** Those who hear of its comments and changes. */
  follower_ids: z.array(id),
  /** Those who see it, and so can be mentioned. */
  viewer_ids: z.array(id),
});

export type TaskPeople = z.output<typeof taskPeople>;

export const taskFollowerApi = {
  people: endpoint({
    method: 'GET',
    path: '/tasks/:task_id/people',
    summary: 'Who follows a task, and who can be mentioned in it',
    access: 'member',
    input: z.object({task_id: id}),
    reply: taskPeople,
    topics: ['tasks'],
  }),
  follow: endpoint({
    method: 'POST',
    path: '/tasks/:task_id/following',
    summary: 'Follow a task that I see, or stop following it',
    access: 'member',
    input: z.object({task_id: id, following: z.boolean()}),
    reply: taskPeople,
    topics: ['tasks'],
    labels: {following: {en: 'Following', tr: 'Takip'}},
  }),
};
