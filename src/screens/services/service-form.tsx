import type {ReactNode} from 'react';
import {servicesArea} from '../../components/services/services-area';
import {AreaForm, type FormParams} from '../../components/resources/area';

export default function ServiceForm(params: FormParams): ReactNode {
  return <AreaForm {...params} area={servicesArea} />;
}
