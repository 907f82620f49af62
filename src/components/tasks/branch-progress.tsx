import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Progress} from '../../../contract/tasks-tree.ts';
import {layout} from '../../styles';
import {useAppTheme} from '../../themes';
import {Bar} from '../meter';
import {Muted} from '../text';

export function BranchProgress({done, total}: Progress): ReactNode {
  const {t} = useTranslation();
  const {success} = useAppTheme().tones;
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <Bar
          fraction={done / total}
          color={done === total ? success.text : undefined}
        />
      </View>
      <Muted>{t('tasks.tree.progress', {done, total})}</Muted>
    </View>
  );
}
