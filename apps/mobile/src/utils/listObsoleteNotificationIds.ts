/** The `scheduledIds` that start with `idPrefix` and belong to none of `notifications`. */
export function listObsoleteNotificationIds(
  scheduledIds: string[],
  idPrefix: string,
  notifications: { id: string }[],
) {
  return scheduledIds.filter(
    id =>
      id.startsWith(idPrefix) &&
      !notifications.some(notification => notification.id === id),
  );
}
