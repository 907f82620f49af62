import type {ReactNode} from 'react';
import {performanceArea} from '../../components/performance/performance-area';
import {AreaEntry, type EntryParams} from '../../components/resources/area';

export default function PerformanceEntry(params: EntryParams): ReactNode {
  return <AreaEntry {...params} area={performanceArea} />;
}
