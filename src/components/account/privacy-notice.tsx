import {type ReactNode, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {organisationApi} from '../../../contract/organisations.ts';
import {call} from '../../store/api';
import {Button} from '../button';
import {Dialog} from '../dialog';
import {Notice} from '../notice';
import {SectionTitle, Text} from '../text';

interface Props {
  /** What organisations have published. */
  notices: string[];
  /** The server did not answer, so there may be more to read. */
  failed: boolean;
  onEdit?: () => void;
  onDismiss: () => void;
}

/** The organisation's own notice, and then what the app itself does with data. */
export function PrivacyNotice({
  notices,
  failed,
  onEdit,
  onDismiss,
}: Props): ReactNode {
  const {t} = useTranslation();
  return (
    <Dialog
      title={t('account.privacy.title')}
      onDismiss={onDismiss}
      actions={
        <>
          {onEdit ? <Button onPress={onEdit}>{t('common.edit')}</Button> : null}
          <Button onPress={onDismiss}>{t('common.close')}</Button>
        </>
      }>
      {failed ? (
        <Notice tone="warning" text={t('account.privacy.notLoaded')} />
      ) : null}
      {notices.map((text, place) => (
        <Text key={place} selectable variant="bodyMedium">
          {text}
        </Text>
      ))}
      {notices.length > 0 ? (
        <SectionTitle title={t('account.privacy.ofApp')} />
      ) : null}
      <Text selectable variant="bodyMedium">
        {t('account.privacy.standard')}
      </Text>
    </Dialog>
  );
}

/** Before sign-in the organisation is not known, so every published notice shows. */
export function PublicPrivacyNotice({
  onDismiss,
}: Pick<Props, 'onDismiss'>): ReactNode {
  const [notices, setNotices] = useState<string[]>([]);
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    call(organisationApi.privacyNotices, {}, {orgId: undefined}).then(
      ({items}) => setNotices(items.map(item => item.text)),
      () => setFailed(true),
    );
  }, []);
  return <PrivacyNotice {...{notices, failed, onDismiss}} />;
}
