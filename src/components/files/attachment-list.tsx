import {type ReactNode, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {
  Attachment,
  AttachmentOwner,
} from '../../../contract/attachments.ts';
import {useToast} from '../../context/feedback';
import {useGo} from '../../navigation/go';
import type {LocalFile} from '../../services/local-file';
import {useAppDispatch} from '../../store';
import {
  enqueueAttachments,
  type KnownAttachments,
  useAttachments,
  viewerOpened,
} from '../../store/attachments';
import {useMembership} from '../../store/session';
import {layout, space} from '../../styles';
import {Button} from '../button';
import {Notice} from '../notice';
import {Muted, SectionTitle} from '../text';
import {AttachButtons} from './attach-buttons';
import {FileTile, previewSizes} from './file-row';
import {AttachmentImage} from './picture';
import {QueuedRow} from './queued-row';
import {StoredRow} from './stored-row';

interface Props extends KnownAttachments {
  owner: AttachmentOwner;
  /** As the owner's rule on the server says. It decides which controls show. */
  access?: 'read' | 'attach' | 'manage';
  /** For a log entry or a message: photos as tiles, and nothing when empty. */
  strip?: boolean;
  /** Makes it a section that is left out when empty. The page has the buttons to attach. */
  title?: string;
  /** The id of a file that the page shows elsewhere. */
  except?: string;
}

function AttachTo({owner}: Pick<Props, 'owner'>): ReactNode {
  const dispatch = useAppDispatch();
  const {showError} = useToast();
  const attach = (files: LocalFile[]): void =>
    void dispatch(enqueueAttachments({owner, files})).catch(showError);
  return <AttachButtons onFiles={attach} />;
}

/** A record's files: those that the server has, then those on their way. */
export function AttachmentList({
  owner,
  access = 'read',
  strip = false,
  title,
  except,
  ...known
}: Props): ReactNode {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const go = useGo();
  const me = useMembership().id;
  const list = useAttachments(owner, known);
  const [deleted, setDeleted] = useState<string[]>([]);
  const stored = list.stored.filter(
    ({id}) => id !== except && !deleted.includes(id),
  );
  const isEmpty = stored.length + list.queued.length === 0;
  const isBare = strip || title !== undefined;
  if (isBare && isEmpty) {
    return null;
  }

  const open = (id: string): void => {
    dispatch(viewerOpened(list.stored));
    go.to('AttachmentViewer', {id, ...owner});
  };
  const isTile = (each: Attachment): boolean => strip && each.has_thumbnail;
  return (
    <View style={styles.list}>
      {title ? <SectionTitle title={title} /> : null}
      {stored.some(isTile) ? (
        <View style={layout.wrap}>
          {stored.filter(isTile).map(each => (
            <FileTile
              key={each.id}
              name={each.name}
              preview={
                <AttachmentImage attachment={each} style={previewSizes.tile} />
              }
              onPress={() => open(each.id)}
            />
          ))}
        </View>
      ) : null}
      {stored
        .filter(each => !isTile(each))
        .map(each => (
          <StoredRow
            key={each.id}
            attachment={each}
            brief={strip}
            mayDelete={
              access === 'manage' ||
              (access === 'attach' && each.uploaded_by === me)
            }
            onOpen={() => open(each.id)}
            onDeleted={() => setDeleted(ids => [...ids, each.id])}
          />
        ))}
      {list.hasMore ? (
        <Button onPress={list.loadMore}>{t('files.showMore')}</Button>
      ) : null}
      {list.queued.map(entry => (
        <QueuedRow
          key={entry.id}
          entry={entry}
          onOpen={() => open(entry.record)}
        />
      ))}
      {list.error?.kind === 'offline' ? (
        <Muted>{t('files.listOffline')}</Muted>
      ) : null}
      {list.error && list.error.kind !== 'offline' ? (
        <Notice
          tone="danger"
          text={list.error.message}
          action={{label: t('common.retry'), onPress: list.refresh}}
        />
      ) : null}
      {isEmpty && !list.error ? (
        <Muted>{t(list.loading ? 'common.loading' : 'files.none')}</Muted>
      ) : null}
      {access === 'read' || isBare ? null : <AttachTo owner={owner} />}
    </View>
  );
}

const styles = StyleSheet.create({list: {gap: space.sm}});
