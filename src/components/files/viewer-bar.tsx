import type {ReactNode, RefObject} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {layout, space} from '../../styles';
import {useAppTheme} from '../../themes';
import {IconButton} from '../button';
import {Text} from '../text';
import {type Zoomable, zoomStep} from './zoom';

export interface Steps {
  /** From 1. */
  current: number;
  total: number;
  goTo(position: number): void;
}

const arrows = {
  page: {previous: 'chevron-up', next: 'chevron-down'},
  file: {previous: 'chevron-left', next: 'chevron-right'},
};

function Stepper({
  kind,
  steps: {current, total, goTo},
}: {
  kind: 'page' | 'file';
  steps: Steps;
}): ReactNode {
  const {t} = useTranslation();
  return (
    <View style={styles.group}>
      <IconButton
        repeatable
        icon={arrows[kind].previous}
        label={t(`files.${kind}.previous`)}
        disabled={current <= 1}
        onPress={() => goTo(current - 1)}
      />
      <Text variant="labelLarge" aria-live="polite">
        {t(`files.${kind}.position`, {current, total})}
      </Text>
      <IconButton
        repeatable
        icon={arrows[kind].next}
        label={t(`files.${kind}.next`)}
        disabled={current >= total}
        onPress={() => goTo(current + 1)}
      />
    </View>
  );
}

interface Props {
  files?: Steps;
  pages?: Steps;
  zoomable?: RefObject<Zoomable | null>;
}

/** Everything that a gesture does in a viewer, as buttons. */
export function ViewerBar({files, pages, zoomable}: Props): ReactNode {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  return (
    <View
      style={[layout.wrap, styles.bar, {backgroundColor: colors.background}]}>
      {pages && pages.total > 1 ? <Stepper kind="page" steps={pages} /> : null}
      {zoomable ? (
        <View style={styles.group}>
          <IconButton
            repeatable
            icon="magnify-minus-outline"
            label={t('files.zoomOut')}
            onPress={() => zoomable.current?.zoomBy(1 / zoomStep)}
          />
          <IconButton
            repeatable
            icon="magnify-plus-outline"
            label={t('files.zoomIn')}
            onPress={() => zoomable.current?.zoomBy(zoomStep)}
          />
        </View>
      ) : null}
      {files && files.total > 1 ? (
        <View style={styles.files}>
          <Stepper kind="file" steps={files} />
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {justifyContent: 'space-between', rowGap: 0, padding: space.xs},
  // Keeps the buttons in the same place for every kind of file.
  files: {marginLeft: 'auto'},
  group: {flexDirection: 'row', alignItems: 'center'},
});
