import {useTranslation} from 'react-i18next';
import type {ChainLink} from '../../../contract/approval-chains.ts';
import type {LinkKind, SubjectType} from '../../../contract/approvals.ts';
import {useFormat} from '../../hooks/use-format';
import {useDirectory} from '../../store/session';

interface LinkNames {
  kindName: (kind: LinkKind) => string;
  /** Who takes the step, and from how many days. */
  linkName: (link: ChainLink) => string;
}

export function useLinkNames(type: SubjectType): LinkNames {
  const {t} = useTranslation();
  const format = useFormat();
  const {nameOf, colleagues} = useDirectory();
  const kindName = (kind: LinkKind): string =>
    type === 'task' && kind === 'manager'
      ? t('approvalsAdmin.chains.creator')
      : t(`approvals.links.${kind}`);
  const personName = (memberId: string | null): string => {
    const name = nameOf(memberId);
    const hasLeft = name && !colleagues.some(({id}) => id === memberId);
    return hasLeft ? t('approvalsAdmin.chains.left', {name}) : name;
  };
  const linkName = ({kind, member_id, above_days}: ChainLink): string => {
    const name = kind === 'member' ? personName(member_id) : kindName(kind);
    return above_days
      ? t('approvalsAdmin.chains.above', {name, days: format.days(above_days)})
      : name;
  };
  return {kindName, linkName};
}
