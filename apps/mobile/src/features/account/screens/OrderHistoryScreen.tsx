import { useInfiniteQuery } from '@tanstack/react-query';
import { getQueryErrorCode } from '../../../api/getQueryErrorCode';
import { useAppServices } from '../../../hooks/useAppServices';
import { useRepeatOrder } from '../../../hooks/useRepeatOrder';
import { useSession } from '../../../hooks/useSession';
import type { ScreenProps } from '../../../navigation/types';
import { OrderHistoryView } from './OrderHistoryScreen.view';

export function OrderHistoryScreen({
  navigation,
}: ScreenProps<'OrderHistory'>) {
  const { api } = useAppServices();
  const { profile } = useSession();
  const repeatOrder = useRepeatOrder();
  const query = useInfiniteQuery({
    queryKey: ['account', profile?.uid, 'orders'],
    queryFn: ({ pageParam }) => api.orders.getOrders(pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    // The history does not outlive the screen, so signing out leaves none in memory.
    gcTime: 0,
  });
  return (
    <OrderHistoryView
      orders={query.data?.pages.flatMap(page => page.orders)}
      errorCode={getQueryErrorCode(query)}
      hasNextPage={query.hasNextPage}
      isLoadingNextPage={query.isFetchingNextPage}
      onBack={navigation.goBack}
      onLoadNextPage={() => query.fetchNextPage()}
      onRepeatOrder={order => repeatOrder(order.items)}
      onRetry={() => query.refetch()}
    />
  );
}
