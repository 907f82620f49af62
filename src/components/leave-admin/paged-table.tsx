import type {ComponentProps, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../button';
import {EmptyState, type EmptyStateProps} from '../empty-state';
import {Loaded, type Progress} from '../loaded';
import {Table} from '../table';

interface Props<Item> extends ComponentProps<typeof Table<Item>> {
  read: Progress & {
    data: unknown;
    hasMore?: boolean;
    loadingMore?: boolean;
    loadMore?: () => void;
  };
  empty: EmptyStateProps;
}

/** A table with its loading, failed and empty states, and a way to see more. */
export function PagedTable<Item>({
  read,
  empty,
  ...table
}: Props<Item>): ReactNode {
  const {t} = useTranslation();
  return (
    <Loaded read={read}>
      {() => (
        <>
          {table.items.length > 0 ? (
            <Table {...table} />
          ) : (
            <EmptyState {...empty} />
          )}
          {read.hasMore ? (
            <Button busy={read.loadingMore} onPress={() => read.loadMore?.()}>
              {t('leaveAdmin.showMore')}
            </Button>
          ) : null}
        </>
      )}
    </Loaded>
  );
}
