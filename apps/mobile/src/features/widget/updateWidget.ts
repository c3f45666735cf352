import { getProductsQuery } from '../../api/getProductsQuery';
import type { AppServices } from '../../services/createAppServices';
import { createWidgetTimeline } from './createWidgetTimeline';

export async function updateWidget({
  api,
  clock,
  getFormatter,
  i18n,
  platform,
  queryClient,
  stores,
}: AppServices) {
  // An unreadable keychain must not remove the tickets from the widget.
  if (!(await stores.tickets.hydrate())) {
    return;
  }
  await platform.widget.setWidgetTimeline(
    createWidgetTimeline({
      tickets: stores.tickets.getState().tickets,
      products:
        queryClient.getQueryData(getProductsQuery(api.shop).queryKey) ?? [],
      serverTimeMs: clock.getTimeMs(),
      deviceTimeMs: platform.device.getTimeMs(),
      t: i18n.t,
      formatter: getFormatter(),
    }),
  );
}
