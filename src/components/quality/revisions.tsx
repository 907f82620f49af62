import {useState, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {
  revisionApi,
  type DocumentRevision,
  type QualityDocument,
} from '../../../contract/quality.ts';
import {useGo} from '../../navigation/go';
import {localFiles, type LocalFile} from '../../services/local-file';
import {useWrite} from '../../store/api';
import {useMayCall} from '../../store/session';
import {Button} from '../button';
import {Card} from '../card';
import {useFilePicker} from '../files/use-file-picker';
import {FormDialog, TextField, useEndpointForm} from '../form';
import {Notice} from '../notice';
import {Row, RowGroup} from '../rows';
import {Text} from '../text';
import {useFormat} from '../../hooks/use-format';
import {useConfirm} from '../../context/feedback';
import {useAction} from '../../hooks/use-action';

interface Props {
  item: QualityDocument;
}

function PublishDialog({
  item,
  file,
  onDismiss,
}: Props & {file: LocalFile; onDismiss: () => void}): ReactNode {
  const {t} = useTranslation();
  const [send] = useWrite(revisionApi.add);
  const form = useEndpointForm(revisionApi.add, {id: item.id, note: ''});
  return (
    <FormDialog
      form={form}
      title={t('quality.addRevision')}
      submitLabel={t('quality.publish')}
      onSubmit={values => send(values, {files: [file]})}
      onDismiss={onDismiss}>
      <Text variant="bodyMedium">{file.name}</Text>
      <TextField
        control={form.control}
        name="note"
        label={t('quality.whatChanged')}
      />
    </FormDialog>
  );
}

function AddRevision({item}: Props): ReactNode {
  const {t} = useTranslation();
  const [file, setFile] = useState<LocalFile>();
  const {pick} = useFilePicker(([picked]) => setFile(picked), {
    multiple: false,
    types: ['application/pdf'],
  });
  return (
    <>
      <Button mode="outlined" icon="upload" onPress={() => pick('files')}>
        {t('quality.addRevision')}
      </Button>
      {file ? (
        <PublishDialog
          item={item}
          file={file}
          onDismiss={() => {
            setFile(undefined);
            void localFiles.remove(file);
          }}
        />
      ) : null}
    </>
  );
}

function WithdrawButton({id, revision}: DocumentRevision): ReactNode {
  const {t} = useTranslation();
  const confirm = useConfirm();
  const [send] = useWrite(revisionApi.withdraw);
  const label = t('quality.withdraw');
  const [withdraw, busy] = useAction(async () => {
    const agreed = await confirm({
      title: t('quality.withdrawTitle', {number: revision}),
      message: t('quality.withdrawMessage'),
      confirmLabel: label,
      danger: true,
    });
    return agreed && send({id});
  });
  return useMayCall(revisionApi.withdraw) ? (
    <Button danger busy={busy} onPress={() => withdraw()}>
      {label}
    </Button>
  ) : null;
}

export function Revisions({item}: Props): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const go = useGo();
  const [current, ...earlier] = item.revisions;
  const open = (id: string): void => go.to('QualityRevision', {id});
  return (
    <>
      {current ? (
        <Card
          title={t('quality.revision', {number: current.revision})}
          subtitle={format.date(format.dateOf(current.created_at))}
          actions={
            <>
              <WithdrawButton {...current} />
              <Button
                mode="contained"
                icon="file-pdf-box"
                onPress={() => open(current.id)}>
                {t('quality.read')}
              </Button>
            </>
          }>
          {current.note ? (
            <Text variant="bodyMedium">{current.note}</Text>
          ) : null}
        </Card>
      ) : (
        <Notice tone="info" text={t('quality.noRevision')} />
      )}
      {useMayCall(revisionApi.add) ? <AddRevision item={item} /> : null}
      {earlier.length > 0 ? (
        <RowGroup title={t('quality.earlier')}>
          {earlier.map(({id, revision, note, created_at}) => (
            <Row
              key={id}
              icon="history"
              title={t('quality.revision', {number: revision})}
              description={[format.date(format.dateOf(created_at)), note]
                .filter(Boolean)
                .join(' · ')}
              onPress={() => open(id)}
            />
          ))}
        </RowGroup>
      ) : null}
    </>
  );
}
