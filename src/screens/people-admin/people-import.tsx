import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  peopleHeadings,
  peopleImportApi,
  type ImportReport,
} from '../../../contract/people-import.ts';
import {Button} from '../../components/button';
import {EmptyState} from '../../components/empty-state';
import {useSaveReply} from '../../components/files/use-save-reply';
import {ImportPreview} from '../../components/people-admin/import-preview';
import {SheetImport} from '../../components/sheet-import/sheet-import';
import {useGo} from '../../navigation/go';

function Imported({added, changed}: ImportReport): ReactNode {
  const {t} = useTranslation();
  const go = useGo();
  const next = added > 0 ? 'AdminInvitations' : 'AdminPeople';
  return (
    <EmptyState
      icon="account-check-outline"
      title={t('sheetImport.people.imported', {added, changed})}
      hint={added > 0 ? t('sheetImport.people.inviteNext') : undefined}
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
  const [saveTemplate, savingTemplate] = useSaveReply(peopleImportApi.template);
  return (
    <SheetImport
      endpoint={peopleImportApi.import}
      headings={peopleHeadings}
      title={t('sheetImport.people.dropTitle')}
      hint={t('sheetImport.people.dropHint')}
      confirmLabel={count => t('sheetImport.people.confirm', {count})}
      renderPreview={report => <ImportPreview report={report} />}
      renderDone={report => <Imported {...report} />}>
      <Button
        icon="download-outline"
        busy={savingTemplate}
        onPress={() => saveTemplate({})}>
        {t('sheetImport.people.template')}
      </Button>
    </SheetImport>
  );
}
