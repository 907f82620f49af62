import type {ReactNode} from 'react';
import {performanceArea} from '../../components/performance/performance-area';
import {AreaTabs} from '../../components/resources/area';

export default function Performance({tab}: {tab?: string}): ReactNode {
  return <AreaTabs area={performanceArea} tab={tab} />;
}
