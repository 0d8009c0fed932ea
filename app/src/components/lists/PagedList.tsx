import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../buttons/Button';
import { QueryView, type QueryState } from '../feedback/QueryView';
import { List, type ListProps } from './List';

interface PagedListProps<Item> extends Omit<ListProps<Item>, 'data'> {
  query: QueryState<{ pages: { items: Item[] }[] }> & {
    hasNextPage: boolean;
    fetchNextPage: () => unknown;
  };
  empty: ReactElement;
}

/** The items of a `pagedQuery`, fetching the next page as the end comes near. */
export function PagedList<Item>({ query, empty, ...rest }: PagedListProps<Item>) {
  const { t } = useTranslation();
  const { currentData, hasNextPage, isFetching, error, fetchNextPage } = query;
  const items = useMemo(() => currentData?.pages.flatMap(page => page.items), [currentData]);
  return (
    <QueryView query={query}>
      {() => (
        <List
          data={items}
          ListEmptyComponent={empty}
          onEndReached={() => hasNextPage && !isFetching && !error && fetchNextPage()}
          ListFooterComponent={
            hasNextPage ? (
              <Button
                variant="quiet"
                label={t('showMore')}
                busy={isFetching}
                onPress={fetchNextPage}
              />
            ) : null
          }
          {...rest}
        />
      )}
    </QueryView>
  );
}
