import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {AreaTabs} from '../../components/resources/area';
import {Contacts} from '../../components/services/contacts';
import {servicesArea} from '../../components/services/services-area';

export default function Services({tab}: {tab?: string}): ReactNode {
  const {t} = useTranslation();
  const addressBook = {label: t('services.addressBook'), content: <Contacts />};
  return <AreaTabs area={servicesArea} tab={tab} first={addressBook} />;
}
