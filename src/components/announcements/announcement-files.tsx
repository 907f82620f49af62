import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {useGo} from '../../navigation/go';
import {useAttachments} from '../../store/attachments';
import {space} from '../../styles';
import {AttachmentList} from '../files/attachment-list';
import {AttachmentImage} from '../files/picture';
import {Touchable} from '../touchable';

/** The first picture at the page's width, then the other files. */
export function AnnouncementFiles({id}: {id: string}): ReactNode {
  const go = useGo();
  const owner = {owner_type: 'announcement', owner_id: id} as const;
  const {stored} = useAttachments(owner);
  const cover = stored.find(file => file.has_thumbnail);
  return (
    <>
      {cover ? (
        <Touchable
          role="button"
          aria-label={cover.name}
          style={styles.frame}
          onPress={() => go.to('AttachmentViewer', {id: cover.id, ...owner})}>
          <AttachmentImage attachment={cover} style={styles.cover} />
        </Touchable>
      ) : null}
      <AttachmentList strip owner={owner} except={cover?.id} />
    </>
  );
}

const styles = StyleSheet.create({
  frame: {borderRadius: space.sm, maxWidth: 640},
  cover: {width: '100%', aspectRatio: 5 / 3},
});
