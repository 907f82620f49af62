import type {ReactNode} from 'react';
import {servicesArea} from '../../components/services/services-area';
import {AreaEntry, type EntryParams} from '../../components/resources/area';

export default function ServiceEntry(params: EntryParams): ReactNode {
  return <AreaEntry {...params} area={servicesArea} />;
}
