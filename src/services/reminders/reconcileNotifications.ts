import { differenceBy, isEqual, keyBy, map, uniq } from 'lodash-es';
import type { LocalNotification, Notifier } from '../../device/Notifier';
import { HOUR_MS } from '../../models/time';
import {
  filterObsoleteNotifications,
  planNotifications,
  type NotificationInput,
} from './planNotifications';

/** Android delivers an inexact alarm up to this long after its time. */
const MAX_DELIVERY_DELAY_MS = HOUR_MS;

/**
 * Cancels and schedules only what differs from the plan, or everything with `reschedulesAll`.
 * Resolves with the planned notifications, nearest first.
 */
export async function reconcileNotifications(
  notifier: Notifier,
  input: NotificationInput,
  { reschedulesAll }: { reschedulesAll: boolean },
): Promise<LocalNotification[]> {
  const [pending, displayed] = await Promise.all([
    notifier.listPending(),
    notifier.listDisplayed(),
  ]);
  const delayed = pending.filter(
    ({ fireAt }) => fireAt <= input.now && input.now - fireAt <= MAX_DELIVERY_DELAY_MS,
  );
  const obsolete = await filterObsoleteNotifications(input, [...displayed, ...delayed]);
  const awaited = differenceBy(delayed, obsolete, 'id');
  const planned = await planNotifications(input, notifier.maxPendingCount - awaited.length);

  const unplanned = differenceBy(pending, planned, awaited, 'id');
  const cancelledIds = uniq(map([...obsolete, ...unplanned], 'id'));
  if (cancelledIds.length > 0) {
    await notifier.cancel(cancelledIds);
  }

  const pendingById = keyBy(differenceBy(pending, obsolete, 'id'), 'id');
  for (const notification of planned) {
    if (reschedulesAll || !isEqual(pendingById[notification.id], notification)) {
      // A refused notification must not block the others. The next run finds it missing.
      await notifier.schedule(notification).catch(() => undefined);
    }
  }
  return planned;
}
