import { CircleAlert, WifiOff } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { describeError, isUnreachable, toFailure } from '../../services/api';
import { clockOffset } from '../../services/time/server-clock';
import { spacing, useTheme } from '../../themes';
import { Banner } from './Banner';
import { EmptyState } from './EmptyState';

export interface QueryState<Data> {
  currentData?: Data;
  error?: unknown;
  isFetching: boolean;
  fulfilledTimeStamp?: number;
  refetch: () => unknown;
}

interface QueryViewProps<Data> {
  query: QueryState<Data>;
  /** Shown in place of the children when `isEmpty` holds; by default, for an empty array. */
  empty?: ReactNode;
  isEmpty?: (data: Data) => boolean;
  children: (data: Data) => ReactNode;
}

const isEmptyArray = (data: unknown) => Array.isArray(data) && data.length === 0;

export function Spinner() {
  const { t } = useTranslation();
  return (
    <ActivityIndicator
      size="large"
      aria-label={t('loading')}
      color={useTheme().colors.accent}
      style={styles.spinner}
    />
  );
}

/** Draws a query's loading, failed, empty and out-of-date states around its data. */
export function QueryView<Data>({
  query,
  empty,
  isEmpty = isEmptyArray,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  const format = useTimeFormat();
  const { currentData: data, error, isFetching, fulfilledTimeStamp = 0, refetch } = query;
  const accessLost = [403, 404].includes(toFailure(error).status);

  if (data === undefined || accessLost) {
    return !error || (isFetching && !accessLost) ? (
      <Spinner />
    ) : (
      <EmptyState
        icon={isUnreachable(error) ? WifiOff : CircleAlert}
        tone="warning"
        title={t('couldNotLoad')}
        message={describeError(error)}
        action={{ label: t('retry'), onPress: refetch }}
      />
    );
  }
  return (
    <>
      {!!error && (
        <Banner
          tone="warning"
          message={t('outOfDate', {
            time: format.dayAndTime(fulfilledTimeStamp + clockOffset.get()),
          })}
        />
      )}
      {empty && isEmpty(data) ? empty : children(data)}
    </>
  );
}

const styles = StyleSheet.create({ spinner: { padding: spacing.xxl } });
