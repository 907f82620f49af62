import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useAppDispatch, useAppSelector} from '../store';
import {
  chooseOrganisation,
  selectOrgId,
  useMemberships,
} from '../store/session';
import {layout} from '../styles';
import {useAppTheme} from '../themes';
import {Avatar} from './avatar';
import {CountBadge} from './count-badge';
import {Icon} from './icon';
import {Row} from './rows';

/** My organisations with their unread counts. Pressing one opens it. */
export function OrganisationList({
  onChosen,
}: {
  onChosen?: () => void;
}): ReactNode {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  const dispatch = useAppDispatch();
  const activeId = useAppSelector(selectOrgId);
  return useMemberships().map(({org_id, org_name, roles, unread}) => (
    <Row
      key={org_id}
      title={org_name}
      description={roles.map(role => t(`common.roles.${role}`)).join(', ')}
      left={<Avatar name={org_name} />}
      right={
        <View style={layout.row}>
          {unread > 0 ? (
            <View
              accessible
              role="img"
              aria-label={t('common.unread', {count: unread})}>
              <CountBadge count={unread} />
            </View>
          ) : null}
          <Icon
            source={org_id === activeId ? 'check' : 'chevron-right'}
            size={22}
            color={colors.primary}
          />
        </View>
      }
      onPress={() => {
        onChosen?.();
        dispatch(chooseOrganisation(org_id));
      }}
    />
  ));
}
