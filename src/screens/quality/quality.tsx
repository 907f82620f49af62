import type {ReactNode} from 'react';
import {qualityArea} from '../../components/quality/quality-area';
import {AreaTabs} from '../../components/resources/area';

export default function Quality({tab}: {tab?: string}): ReactNode {
  return <AreaTabs area={qualityArea} tab={tab} />;
}
