import type {ReactNode} from 'react';
import {portalArea} from '../../components/portal/portal-area';
import {AreaForm, type FormParams} from '../../components/resources/area';

export default function PortalForm(params: FormParams): ReactNode {
  return <AreaForm {...params} area={portalArea} />;
}
