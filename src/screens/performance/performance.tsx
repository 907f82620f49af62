import type {ReactNode} from 'react';
import {performanceArea} from '../../components/performance/performance-area';
import {AreaTabs} from '../../components/resources/area';
import {useScreenText} from '../../context/language';
import {useGo} from '../../navigation/go';

export default function Performance({tab}: {tab?: string}): ReactNode {
  const go = useGo();
  const screenText = useScreenText();
  const payslips = {
    icon: 'file-document-outline',
    label: screenText('Payslips').title,
    onPress: () => go.to('Payslips'),
  };
  return <AreaTabs area={performanceArea} tab={tab} actions={[payslips]} />;
}
