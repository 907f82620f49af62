import type {ReactNode} from 'react';
import {qualityArea} from '../../components/quality/quality-area';
import {AreaForm, type FormParams} from '../../components/resources/area';

export default function QualityForm(params: FormParams): ReactNode {
  return <AreaForm {...params} area={qualityArea} />;
}
