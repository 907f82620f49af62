import type {ReactNode} from 'react';
import {performanceArea} from '../../components/performance/performance-area';
import {AreaForm, type FormParams} from '../../components/resources/area';

export default function PerformanceForm(params: FormParams): ReactNode {
  return <AreaForm {...params} area={performanceArea} />;
}
