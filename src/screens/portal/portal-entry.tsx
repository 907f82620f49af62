import type {ReactNode} from 'react';
import {portalArea} from '../../components/portal/portal-area';
import {AreaEntry, type EntryParams} from '../../components/resources/area';

export default function PortalEntry(params: EntryParams): ReactNode {
  return <AreaEntry {...params} area={portalArea} />;
}
