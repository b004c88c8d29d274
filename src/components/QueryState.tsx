import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { ErrorState } from './ErrorState';
import { LoadingState } from './LoadingState';

interface QueryStateProps<Data> {
  /** The result of `useQuery` or `useInfiniteQuery`. */
  query: { data: Data | undefined; isError: boolean; refetch: () => Promise<unknown> };
  loadingStyle?: StyleProp<ViewStyle>;
  children: (data: Data) => ReactNode;
}

/** Renders loaded data, also when a later refetch fails, so that a form never loses its input. */
export function QueryState<Data>({
  query,
  loadingStyle,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.isError ? (
    <ErrorState onRetry={() => void query.refetch()} />
  ) : (
    <LoadingState style={loadingStyle} />
  );
}
