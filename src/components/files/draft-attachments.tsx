import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {space} from '../../styles';
import {IconButton} from '../button';
import {Muted} from '../text';
import {useFormat} from '../../hooks/use-format';
import {AttachButtons, type AttachProps} from './attach-buttons';
import {FileRow, previewSizes} from './file-row';
import {LocalImage} from './picture';
import type {AttachmentDraft} from './use-attachment-draft';

interface Props {
  draft: AttachmentDraft;
}

/** The files alone, for a composer that has an `AttachIcon`. */
export function DraftFiles({draft}: Props): ReactNode {
  const {t} = useTranslation();
  const format = useFormat();
  return draft.files.map(file => (
    <FileRow
      key={file.uri}
      name={file.name}
      preview={<LocalImage file={file} style={previewSizes.row} />}
      right={
        <IconButton
          icon="close"
          label={t('files.remove', {name: file.name})}
          onPress={() => draft.remove(file)}
        />
      }>
      <Muted>{format.bytes(file.size)}</Muted>
    </FileRow>
  ));
}

export function DraftAttachments({
  draft,
  ...options
}: Props & Omit<AttachProps, 'onFiles'>): ReactNode {
  return (
    <View style={styles.list}>
      <DraftFiles draft={draft} />
      <AttachButtons {...options} onFiles={draft.add} />
    </View>
  );
}

const styles = StyleSheet.create({list: {gap: space.sm}});
