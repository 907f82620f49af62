import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {taskTemplateApi} from '../../../contract/tasks-templates.ts';
import {type Destination, useGo} from '../../navigation/go';
import {useRead} from '../../store/api';
import {layout} from '../../styles';
import {ActionSheet} from '../action-sheet';
import {Row, RowGroup} from '../rows';
import {TemplateRow} from './template-row';

const mostTemplates = 3;

/** The project or the calendar day in which a new task was started. */
export interface TaskPlace {
  project_id?: string;
  due_at?: string;
}

interface Props {
  prefill: TaskPlace;
  onDismiss: () => void;
}

/** The ways to add a task. */
export function AddSheet({prefill, onDismiss}: Props): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const templates = useRead(taskTemplateApi.list, {}).data?.items ?? [];
  const open = (...destination: Destination): void => {
    onDismiss();
    go.to(...destination);
  };
  return (
    <ActionSheet title={t('tasks.add.title')} onDismiss={onDismiss}>
      <View style={layout.bleed}>
        <Row
          icon="lightning-bolt-outline"
          title={t('tasks.add.quick')}
          description={t('tasks.add.quickHint')}
          onPress={() => open('QuickTask', prefill)}
        />
        <Row
          icon="form-select"
          title={t('tasks.add.full')}
          description={t('tasks.add.fullHint')}
          onPress={() => open('TaskForm', prefill)}
        />
        <Row
          icon="creation-outline"
          title={t('assistant.screens.Assistant.title')}
          description={t('assistant.hint')}
          onPress={() => open('Assistant', prefill)}
        />
      </View>
      {templates.length > 0 ? (
        <RowGroup title={t('tasks.screens.TaskTemplates.title')}>
          {templates.slice(0, mostTemplates).map(template => (
            <TemplateRow
              key={template.id}
              {...{template, open}}
              place={prefill}
            />
          ))}
          <Row
            icon="bookmark-multiple-outline"
            title={t('tasks.templates.all')}
            onPress={() => open('TaskTemplates', prefill)}
          />
        </RowGroup>
      ) : null}
    </ActionSheet>
  );
}
