/** react-native-notify-kit, in an app that a tap on `launchedBy` may have started. */
export function notifyKitDouble(launchedBy) {
  const channels = new Set()
  const triggers = new Map()
  const observers = {}
  const EventType = { PRESS: 1, DELIVERED: 3 }

  return {
    EventType,
    AndroidImportance: { HIGH: 4 },
    TriggerType: { TIMESTAMP: 0 },
    default: {
      createChannel: async ({ id }) => channels.add(id),
      createTriggerNotification(notification, { timestamp }) {
        if (timestamp <= Date.now())
          throw new Error("'trigger.timestamp' date must be in the future.")
        if (channels.has(notification.android.channelId))
          triggers.set(notification.id, { ...notification, timestamp })
        return Promise.resolve(notification.id)
      },
      cancelTriggerNotification: async (id) => void triggers.delete(id),
      cancelAllNotifications: async () => triggers.clear(),
      getTriggerNotificationIds: async () => [...triggers.keys()],
      getInitialNotification: async () =>
        launchedBy ? { notification: { id: launchedBy } } : null,
      onBackgroundEvent: (observer) => (observers.background = observer),
      onForegroundEvent: (observer) => (observers.foreground = observer),
    },
    triggers,
    emit: (where, type, id) =>
      observers[where]({
        type: EventType[type],
        detail: { notification: { id } },
      }),
  }
}
