import type {ReactNode} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Colleague} from '../../../../contract/members.ts';
import type {InputOf} from '../../../../contract/endpoint.ts';
import {mostMentions, type taskLogApi} from '../../../../contract/tasks-log.ts';
import type {Task} from '../../../../contract/tasks.ts';
import {fold, searchMatcher} from '../../../../contract/text.ts';
import {useDirectory, useMembership} from '../../../store/session';
import {useTaskPeople} from '../../../store/tasks';
import {layout} from '../../../styles';
import {Chip, type EndpointForm} from '../../form';
import {Muted} from '../../text';

type Values = InputOf<typeof taskLogApi.addActivity>;

/** An @ that starts a word, and what follows it at the end of the text. */
const beingTyped = /(^|\s)@([^@\n]{0,40})$/;

const mostSuggested = 6;

/** Of those who were picked, the ones whose names are still in the text. */
export function mentionsIn(
  {body = '', mention_ids = []}: Pick<Values, 'body' | 'mention_ids'>,
  nameOf: (id: string) => string,
): string[] {
  return mention_ids.filter(id => body.includes(`@${nameOf(id)}`));
}

/** Starts a mention, as typing an @ does. */
export function startMention(form: EndpointForm<Values>): void {
  const body = form.getValues('body') ?? '';
  if (!body.endsWith('@')) {
    form.setValue('body', `${body}${/\S$/.test(body) ? ' ' : ''}@`);
  }
  form.setFocus('body');
}

/** With no signal and no stored list, these are the people who are sure to see the task. */
function useMentionable(task: Task): Colleague[] {
  const {colleagues} = useDirectory();
  const myId = useMembership().id;
  const own = [task.creator_id, ...task.assignee_ids];
  const isOwn = ({id}: Colleague): boolean => own.includes(id);
  const owners = colleagues.filter(isOwn);
  const others = new Set(
    useTaskPeople(task.id)?.viewer_ids ?? owners.map(each => each.manager_id),
  );
  return [
    ...owners,
    ...colleagues.filter(each => others.has(each.id) && !isOwn(each)),
  ].filter(({id}) => id !== myId);
}

interface Props {
  task: Task;
  form: EndpointForm<Values>;
}

function Suggestions({task, form, query}: Props & {query: string}): ReactNode {
  const {t} = useTranslation();
  const {nameOf} = useDirectory();
  const named = mentionsIn(form.getValues(), nameOf);
  const matches = searchMatcher(query);
  const people = useMentionable(task).filter(
    ({id, display_name}) => !named.includes(id) && matches(fold(display_name)),
  );
  const pick = ({id, display_name}: Colleague): void => {
    const body = form.getValues('body') ?? '';
    const start = body.slice(0, body.lastIndexOf('@'));
    form.setValue('body', `${start}@${display_name} `, {shouldDirty: true});
    form.setValue('mention_ids', [...named, id]);
    form.setFocus('body');
  };
  if (people.length === 0 || named.length >= mostMentions) {
    // After a space the writer has gone on to other words.
    return query.includes(' ') ? null : <Muted>{t('following.nobody')}</Muted>;
  }
  return (
    <View role="group" aria-label={t('following.mention')} style={layout.wrap}>
      {people.slice(0, mostSuggested).map(person => (
        <Chip
          key={person.id}
          role="button"
          icon="at"
          label={person.display_name}
          spokenLabel={person.display_name}
          checked={false}
          onPress={() => pick(person)}
        />
      ))}
    </View>
  );
}

/** Offers the people who see the task, while a name is being typed after an @. */
export function MentionSuggestions({task, form}: Props): ReactNode {
  const body = useWatch({control: form.control, name: 'body'});
  const query = beingTyped.exec(body ?? '')?.[2];
  return query === undefined ? null : <Suggestions {...{task, form, query}} />;
}
