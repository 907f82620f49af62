import {type ReactNode, useEffect, useState} from 'react';
import {
  Image,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import type {Attachment} from '../../../contract/attachments.ts';
import type {LocalFile} from '../../services/local-file';
import {isPicture} from '../../services/local-file.types';
import {useAppDispatch} from '../../store';
import {loadThumbnail} from '../../store/attachments';
import {useOnline} from '../../store/connection';
import {layout, space} from '../../styles';
import {useAppTheme} from '../../themes';
import {Icon} from '../icon';
import {iconFor} from './file-kinds';
import {useDisplayedUri} from './use-displayed-uri';

/** Loads a picture from the device's cache, or else from the server once online. */
export function useThumbnail(id: string | undefined): LocalFile | undefined {
  const dispatch = useAppDispatch();
  const online = useOnline();
  const [loaded, setLoaded] = useState<{id: string; file: LocalFile}>();
  const file = loaded?.id === id ? loaded?.file : undefined;

  useEffect(() => {
    let isWanted = true;
    if (id && !file) {
      dispatch(loadThumbnail(id)).then(
        found => isWanted && setLoaded({id, file: found}),
        () => undefined,
      );
    }
    return () => {
      isWanted = false;
    };
  }, [id, file, online, dispatch]);

  return file;
}

interface Props {
  /** Sets the size. The picture covers it. */
  style: StyleProp<ViewStyle>;
  /** Without one it is decoration, which screen readers skip. */
  label?: string;
}

function Picture({
  file,
  mime,
  style,
  label,
}: Props & {file?: LocalFile; mime: string}): ReactNode {
  const {colors} = useAppTheme();
  const uri = useDisplayedUri(file);
  const [brokenUri, setBrokenUri] = useState<string>();
  return (
    <View
      {...(label
        ? {accessible: true, role: 'img', 'aria-label': label}
        : {'aria-hidden': true})}
      style={[
        layout.centred,
        styles.frame,
        {backgroundColor: colors.outlineVariant},
        style,
      ]}>
      {uri && uri !== brokenUri ? (
        <Image
          source={{uri}}
          resizeMethod="resize"
          onError={() => setBrokenUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon source={iconFor(mime)} size={26} color={colors.primary} />
      )}
    </View>
  );
}

type Pictured = Pick<Attachment, 'id'> &
  Partial<Pick<Attachment, 'mime' | 'has_thumbnail'>>;

/** An attachment's thumbnail, or the icon of its type. */
export function AttachmentImage({
  attachment: {id, mime = 'image/jpeg', has_thumbnail = true},
  ...props
}: Props & {attachment: Pictured}): ReactNode {
  const file = useThumbnail(has_thumbnail ? id : undefined);
  return <Picture {...props} file={file} mime={mime} />;
}

export function LocalImage({
  file,
  ...props
}: Props & {file: LocalFile}): ReactNode {
  const {mime} = file;
  return (
    <Picture {...props} file={isPicture(mime) ? file : undefined} mime={mime} />
  );
}

const styles = StyleSheet.create({
  frame: {borderRadius: space.sm, overflow: 'hidden'},
});
