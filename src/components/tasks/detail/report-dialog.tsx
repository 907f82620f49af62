import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {languages} from '../../../../contract/language.ts';
import {taskApi} from '../../../../contract/tasks.ts';
import {languageNames, useLanguage} from '../../../context/language';
import {useAction} from '../../../hooks/use-action';
import {localFiles} from '../../../services/local-file';
import {fileSharing} from '../../../services/share-file';
import {useDownload} from '../../../store/api';
import {useOnline} from '../../../store/connection';
import type {ShownTask} from '../../../store/tasks';
import {Button} from '../../button';
import {Dialog} from '../../dialog';
import {Chips} from '../../form';
import {Notice} from '../../notice';
import {Text} from '../../text';

const anyReport = {name: 'report.pdf', mime: 'application/pdf'};

export function ReportDialog({
  task,
  onDismiss,
}: {
  task: ShownTask;
  onDismiss: () => void;
}): ReactNode {
  const {t} = useTranslation();
  const download = useDownload();
  const online = useOnline();
  const [language, setLanguage] = useState(useLanguage());
  const canShare = fileSharing.canShare(anyReport);
  const [handOver, busy] = useAction(async (way: 'save' | 'share') => {
    const file = await download(taskApi.report, {id: task.id, language});
    await fileSharing[way](file).finally(() => localFiles.remove(file));
    onDismiss();
  });
  const button = (way: 'save' | 'share', isMain: boolean): ReactNode => (
    <Button
      mode={isMain ? 'contained' : undefined}
      busy={busy && isMain}
      disabled={busy || !online}
      onPress={() => handOver(way)}>
      {t(`tasks.report.${way}`)}
    </Button>
  );
  return (
    <Dialog
      title={t('tasks.report.title')}
      onDismiss={onDismiss}
      actions={
        <>
          <Button onPress={onDismiss}>{t('common.cancel')}</Button>
          {button('save', !canShare)}
          {canShare ? button('share', true) : null}
        </>
      }>
      <Text variant="bodyMedium">{t('tasks.report.hint')}</Text>
      <Chips
        label={t('tasks.report.language')}
        options={languages.map(value => ({value, label: languageNames[value]}))}
        value={language}
        onChange={chosen => setLanguage(chosen ?? language)}
      />
      {!online || task.sync ? (
        <Notice
          tone="warning"
          text={t(online ? 'tasks.report.unsent' : 'tasks.report.offline')}
        />
      ) : null}
    </Dialog>
  );
}
