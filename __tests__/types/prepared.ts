// Never run. The type check fails if one of the marked lines compiles.
import {sql} from 'kysely';
import {prepared, type Params} from '../../server/platform/db/prepared.ts';

interface Values {
  id: string;
  admin: boolean;
  limit: number;
}

export const misuses = prepared((db, param: Params<Values>) => {
  const tasks = db.selectFrom('tasks').selectAll();
  const own = tasks.where('id', '=', param('id')).limit(param('limit'));
  void sql`${param('admin')}`;

  // @ts-expect-error The builder has no values to read.
  void (param.admin ? tasks : own);
  // @ts-expect-error A parameter is no condition.
  void (param('admin') ? tasks : own);
  // @ts-expect-error Nor is it one when the branch uses it.
  void (param('id') && tasks.where('id', '=', param('id')));
  // @ts-expect-error Nor in a statement.
  if (param('admin')) {
    return tasks;
  }
  // @ts-expect-error It cannot be compared with a value.
  void (param('id') === 'me');
  // @ts-expect-error It cannot be computed with.
  tasks.limit(param('limit') + 1);
  // @ts-expect-error It has no methods of its value.
  param('id').toUpperCase();
  // @ts-expect-error It cannot be passed as its value.
  encodeURIComponent(param('id'));
  // @ts-expect-error It must suit its column.
  tasks.where('id', '=', param('admin'));
  // @ts-expect-error It must be one of the values.
  tasks.where('id', '=', param('org_id'));
  return own;
});
