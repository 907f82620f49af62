import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  type TaskTemplate,
  taskTemplateApi,
} from '../../../contract/tasks-templates.ts';
import {fold, searchMatcher} from '../../../contract/text.ts';
import {IconButton} from '../../components/button';
import {List} from '../../components/list';
import {Screen} from '../../components/screen';
import type {TaskPlace} from '../../components/tasks/add-sheet';
import {TemplateRow} from '../../components/tasks/template-row';
import {useConfirm} from '../../context/feedback';
import {useAction} from '../../hooks/use-action';
import {useGo} from '../../navigation/go';
import {useRead, useWrite} from '../../store/api';
import {useMembership} from '../../store/session';

function DeleteButton({template}: {template: TaskTemplate}): ReactNode {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const me = useMembership();
  const [send] = useWrite(taskTemplateApi.remove);
  const {id, name, author_id} = template;
  const [remove] = useAction(async () => {
    const isSure = await confirm({
      title: t('tasks.templates.deleteTitle', {name}),
      message: t('tasks.templates.deleteMessage'),
      confirmLabel: t('common.delete'),
      danger: true,
    });
    if (isSure) {
      await send({id});
    }
  });
  return author_id === me.id || me.roles.includes('admin') ? (
    <IconButton
      icon="delete-outline"
      label={t('tasks.templates.delete', {name})}
      onPress={() => remove()}
    />
  ) : null;
}

export default function TaskTemplates(place: TaskPlace): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const [search, setSearch] = useState('');
  const read = useRead(taskTemplateApi.list, {});
  const matches = searchMatcher(search);
  return (
    <Screen
      scroll={false}
      search={{value: search, onChange: setSearch, label: t('common.search')}}>
      <List
        rows
        read={read}
        items={read.data?.items.filter(({name}) => matches(fold(name))) ?? []}
        keyOf={template => template.id}
        renderItem={template => (
          <TemplateRow {...{template, place}} open={go.to}>
            <DeleteButton template={template} />
          </TemplateRow>
        )}
        empty={{
          icon: 'bookmark-outline',
          title: t(search ? 'common.noMatches' : 'tasks.templates.empty'),
          hint: t('tasks.templates.emptyHint'),
        }}
      />
    </Screen>
  );
}
