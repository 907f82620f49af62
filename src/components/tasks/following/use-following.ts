import {useTranslation} from 'react-i18next';
import {taskFollowerApi} from '../../../../contract/tasks-followers.ts';
import type {Task} from '../../../../contract/tasks.ts';
import {useToast} from '../../../context/feedback';
import {useAction} from '../../../hooks/use-action';
import {useWrite} from '../../../store/api';
import {useDirectory, useMembership} from '../../../store/session';
import {useTaskPeople} from '../../../store/tasks';
import type {Action} from '../../action-menu';

/** The menu's Follow or Stop following, once it is known which applies. */
export function useFollowAction({id}: Task): Action | false {
  const {t} = useTranslation();
  const toast = useToast();
  const myId = useMembership().id;
  const people = useTaskPeople(id);
  const [send] = useWrite(taskFollowerApi.follow);
  const follows = people?.follower_ids.includes(myId);
  const [toggle] = useAction(async () => {
    await send({task_id: id, following: !follows});
    toast.show(t(follows ? 'following.stopped' : 'following.started'));
  });
  return (
    people?.viewer_ids.includes(myId) === true && {
      icon: follows ? 'bell-off-outline' : 'bell-outline',
      label: t(follows ? 'following.stop' : 'following.start'),
      onPress: () => toggle(),
    }
  );
}

/** Empty while the followers are just the creator and assignees, who are shown already. */
export function useFollowerNames(task: Task): string {
  const {nameOf} = useDirectory();
  const followers = useTaskPeople(task.id)?.follower_ids ?? [];
  const isUsual = followers.every(
    id => id === task.creator_id || task.assignee_ids.includes(id),
  );
  return isUsual ? '' : followers.map(nameOf).join(', ');
}
