import type {ReactNode} from 'react';
import {qualityArea} from '../../components/quality/quality-area';
import {AreaEntry, type EntryParams} from '../../components/resources/area';

export default function QualityEntry(params: EntryParams): ReactNode {
  return <AreaEntry {...params} area={qualityArea} />;
}
