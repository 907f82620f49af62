import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  importLimits,
  peopleImportApi,
  type ImportReport,
} from '../../../contract/people-import.ts';
import {Button} from '../../components/button';
import {EmptyState} from '../../components/empty-state';
import {useSaveReply} from '../../components/files/use-save-reply';
import {Spinner} from '../../components/loaded';
import {Notice} from '../../components/notice';
import {DropZone} from '../../components/people-admin/drop-zone';
import {ImportPreview} from '../../components/people-admin/import-preview';
import {Screen} from '../../components/screen';
import {useGo} from '../../navigation/go';
import {localFiles, type LocalFile} from '../../services/local-file';
import {toApiError, useWrite} from '../../store/api';

const picking = {
  multiple: false,
  types: ['.xlsx', '.csv', '.txt'],
  maxBytes: importLimits.bytes,
};

/** The server says nothing while it reads the largest files. */
const timeoutMs = 180_000;

interface Attempt {
  file: LocalFile;
  report?: ImportReport;
  failure?: string;
}

function Imported({added, changed}: ImportReport): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const next = added > 0 ? 'AdminInvitations' : 'AdminPeople';
  return (
    <EmptyState
      icon="account-check-outline"
      title={t('peopleAdmin.import.imported', {added, changed})}
      hint={added > 0 ? t('peopleAdmin.import.inviteNext') : undefined}
      action={{
        label: t(
          added > 0 ? 'peopleAdmin.setUp.invitations.action' : 'common.done',
        ),
        onPress: () => go.replace(next),
      }}
    />
  );
}

export default function PeopleImport(): ReactNode {
  const {t} = useTranslation();
  const [send, {busy}] = useWrite(peopleImportApi.import);
  const [saveTemplate, savingTemplate] = useSaveReply(peopleImportApi.template);
  const [attempt, setAttempt] = useState<Attempt>();
  const report = attempt?.report;

  const run = async (file: LocalFile, dry_run: boolean): Promise<void> => {
    const outcome = await send({dry_run}, {files: [file], timeoutMs}).then(
      reply => ({report: reply}),
      (error: unknown) => ({failure: toApiError(error).message}),
    );
    setAttempt(now =>
      now?.file === file ? {...now, failure: undefined, ...outcome} : now,
    );
  };
  const preview = ([file]: LocalFile[]): void => {
    if (file) {
      void (attempt && localFiles.remove(attempt.file));
      setAttempt({file});
      void run(file, true);
    }
  };

  if (report && !report.dry_run) {
    return (
      <Screen>
        <Imported {...report} />
      </Screen>
    );
  }
  const count = report?.problem_count === 0 ? report.added + report.changed : 0;
  return (
    <Screen
      wide={Boolean(report)}
      footer={
        attempt && count > 0 ? (
          <Button
            mode="contained"
            busy={busy}
            onPress={() => run(attempt.file, false)}>
            {t('peopleAdmin.import.confirm', {count})}
          </Button>
        ) : undefined
      }>
      <DropZone
        {...picking}
        compact={Boolean(attempt)}
        title={attempt?.file.name ?? t('peopleAdmin.import.dropTitle')}
        hint={t(
          attempt
            ? 'peopleAdmin.import.nothingSavedYet'
            : 'peopleAdmin.import.dropHint',
        )}
        button={t(
          attempt
            ? 'peopleAdmin.import.chooseAnother'
            : 'peopleAdmin.import.choose',
        )}
        onFiles={preview}
      />
      {attempt?.failure ? (
        <Notice tone="danger" text={attempt.failure} />
      ) : null}
      {report ? (
        <ImportPreview report={report} />
      ) : busy ? (
        <Spinner />
      ) : (
        <Button
          icon="download-outline"
          busy={savingTemplate}
          onPress={() => saveTemplate({})}>
          {t('peopleAdmin.import.template')}
        </Button>
      )}
    </Screen>
  );
}
