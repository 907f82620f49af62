import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  payslipBatchApi,
  type PayslipBatch,
} from '../../../contract/payslip-batches.ts';
import {Button} from '../../components/button';
import {EmptyState} from '../../components/empty-state';
import {NotLoaded} from '../../components/loaded';
import {Notice} from '../../components/notice';
import {Meter} from '../../components/meter';
import {UploadPreview} from '../../components/people-admin/upload-preview';
import {Screen} from '../../components/screen';
import {Muted} from '../../components/text';
import {useAction} from '../../hooks/use-action';
import {useFormat} from '../../hooks/use-format';
import {useConfirm, useToast} from '../../context/feedback';
import {useGo} from '../../navigation/go';
import {useRead, useWrite} from '../../store/api';
import {space} from '../../styles';

/** The month is chosen before the file is read, and a slip there replaces another month's. */
function useMisdatedText(batch: PayslipBatch | undefined): string | undefined {
  const {t} = useTranslation();
  const format = useFormat();
  return batch?.printed_period
    ? t('peopleAdmin.upload.misdated', {
        count: batch.misdated,
        printed: format.month(batch.printed_period),
        month: format.month(batch.period),
      })
    : undefined;
}

function PublishButton({batch}: {batch: PayslipBatch}): ReactNode {
  const {id, revision, period, matched, unreachable} = batch;
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const toast = useToast();
  const go = useGo();
  const [send, {busy}] = useWrite(payslipBatchApi.publish);
  const misdated = useMisdatedText(batch);
  const [publish] = useAction(async () => {
    const totals = {...batch, matched: matched - unreachable};
    const consequences = (
      ['matched', 'replacing', 'unmatched', 'missing'] as const
    )
      .filter(total => totals[total] > 0)
      .map(total =>
        t(`peopleAdmin.upload.outcome.${total}`, {count: totals[total]}),
      );
    const isSure = await confirm({
      title: t('peopleAdmin.upload.publishTitle', {
        month: format.month(period),
      }),
      message: [
        misdated,
        ...consequences,
        unreachable > 0 &&
          t('payslips.preview.unreachableOutcome', {count: unreachable}),
      ]
        .filter(Boolean)
        .join('\n'),
      confirmLabel: t('peopleAdmin.upload.publishNow'),
    });
    if (isSure) {
      const {published} = await send({id, revision}, {timeoutMs: 600_000});
      toast.show(t('peopleAdmin.upload.published', {count: published}));
      go.replace('AdminPayslipMonth', {period});
    }
  });
  return (
    <Button
      mode="contained"
      busy={busy}
      disabled={matched === 0}
      onPress={() => publish()}>
      {t('peopleAdmin.upload.publish', {count: matched})}
    </Button>
  );
}

export default function PayslipUpload({id}: {id: string}): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  const confirm = useConfirm();
  const go = useGo();
  const read = useRead(payslipBatchApi.get, {id});
  const batch = read.error?.kind === 'missing' ? undefined : read.data;
  const [remove] = useWrite(payslipBatchApi.discard);
  const label = t('peopleAdmin.upload.discard');
  const [discard] = useAction(async () => {
    const question = {
      title: label,
      message: t('peopleAdmin.upload.discardText'),
      confirmLabel: t('common.delete'),
      danger: true,
    };
    if (batch?.status === 'failed' || (await confirm(question))) {
      await remove({id});
      go.back();
    }
  });
  const misdated = useMisdatedText(batch);
  const isReady = batch?.status === 'ready';
  return (
    <Screen
      scroll={!isReady}
      subtitle={batch && format.month(batch.period)}
      menu={[
        batch && {
          icon: 'delete-outline',
          label,
          danger: true,
          onPress: discard,
        },
      ]}
      footer={isReady ? <PublishButton batch={batch} /> : undefined}>
      {!batch && <NotLoaded error={read.error} refresh={read.refresh} />}
      {batch?.status === 'reading' && (
        <>
          <Meter
            label={t('peopleAdmin.upload.reading', {
              percent: Math.round(batch.progress * 100),
            })}
            fraction={batch.progress}
          />
          <Muted variant="bodyMedium">
            {t('peopleAdmin.upload.readingHint')}
          </Muted>
        </>
      )}
      {batch?.failure ? (
        <EmptyState
          icon="file-alert-outline"
          title={t('peopleAdmin.upload.failed')}
          hint={batch.failure}
          action={{
            label: t('sheetImport.chooseAnother'),
            onPress: discard,
          }}
        />
      ) : null}
      {misdated ? (
        <View style={styles.notice}>
          <Notice tone="warning" text={misdated} />
        </View>
      ) : null}
      {isReady && <UploadPreview batch={batch} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: {paddingHorizontal: space.lg, paddingTop: space.sm},
});
