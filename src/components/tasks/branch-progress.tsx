import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Progress} from '../../../contract/tasks-tree.ts';
import {layout} from '../../styles';
import {useAppTheme} from '../../themes';
import {Muted} from '../text';

export function BranchProgress({done, total}: Progress): ReactNode {
  const {t} = useTranslation();
  const {colors, tones} = useAppTheme();
  const backgroundColor = done === total ? tones.success.text : colors.primary;
  return (
    <View style={layout.row}>
      <View style={[styles.track, {backgroundColor: colors.outlineVariant}]}>
        <View style={{flex: done / total, backgroundColor}} />
      </View>
      <Muted>{t('tasks.tree.progress', {done, total})}</Muted>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flex: 1,
    flexDirection: 'row',
    height: 6,
    borderRadius: 3,
    overflow: 'hidden',
  },
});
