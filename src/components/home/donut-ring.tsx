import type {ReactNode} from 'react';
import {DonutChart} from 'react-native-chart-kit/v2';
import type {TaskStatus} from '../../../contract/tasks.ts';
import {useAppTheme} from '../../themes';

export type Slice = {status: TaskStatus; count: number; color: string};

interface Props {
  slices: Slice[];
  size: number;
  holeRatio: number;
  onPress: (status: TaskStatus) => void;
}

export default function DonutRing({
  slices,
  size,
  holeRatio,
  onPress,
}: Props): ReactNode {
  const {colors} = useAppTheme();
  return (
    <DonutChart
      data={slices}
      valueKey="count"
      labelKey="status"
      colorKey="color"
      width={size}
      height={size}
      innerRadiusRatio={holeRatio}
      legend={false}
      theme={{background: 'transparent', plotBackground: 'transparent'}}
      sliceSeparator={{
        visible: slices.length > 1,
        color: colors.surfaceVariant,
        width: 2,
      }}
      activeSlice={{
        inactiveOpacity: 1,
        activeOffset: 0,
        activeScale: 1,
        strokeWidth: 0,
      }}
      interaction={{
        mode: 'tap',
        onSelect: ({raw}) => raw && onPress(raw.status),
      }}
    />
  );
}
