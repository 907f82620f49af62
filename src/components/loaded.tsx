import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import type {ApiError, ApiErrorKind} from '../services/api-error';
import {layout, space} from '../styles';
import {useAppTheme} from '../themes';
import {EmptyState} from './empty-state';

export function Spinner(): ReactNode {
  const {t} = useTranslation();
  const {colors} = useAppTheme();
  return (
    <View style={[layout.centred, styles.spinner]}>
      <ActivityIndicator
        size="large"
        color={colors.primary}
        aria-label={t('common.loading')}
      />
    </View>
  );
}

/** The part of a `useRead` result that says why there is nothing to show. */
export interface Progress {
  error?: ApiError;
  refresh: () => unknown;
}

const failures = {
  offline: {icon: 'cloud-off-outline', title: 'offlineTitle'},
  forbidden: {icon: 'lock-outline', title: 'notAuthorised'},
  missing: {icon: 'file-question-outline', title: 'notFound'},
  other: {icon: 'alert-circle-outline', title: 'notLoaded'},
} as const;

const isNamed = (
  kind: ApiErrorKind,
): kind is 'offline' | 'forbidden' | 'missing' => kind in failures;

/** A spinner, or the failure with a way to try again. */
export function NotLoaded({error, refresh}: Progress): ReactNode {
  const {t} = useTranslation();
  if (!error) {
    return <Spinner />;
  }
  const {icon, title} = failures[isNamed(error.kind) ? error.kind : 'other'];
  return (
    <EmptyState
      icon={icon}
      title={t(`common.errors.${title}`)}
      hint={error.message}
      action={{label: t('common.retry'), onPress: refresh}}
    />
  );
}

interface Props<Data> {
  read: Progress & {data: Data | undefined};
  children: (data: Data) => ReactNode;
}

export function Loaded<Data>({read, children}: Props<Data>): ReactNode {
  return read.data === undefined ? (
    <NotLoaded error={read.error} refresh={read.refresh} />
  ) : (
    children(read.data)
  );
}

const styles = StyleSheet.create({spinner: {flexGrow: 1, padding: space.xl}});
