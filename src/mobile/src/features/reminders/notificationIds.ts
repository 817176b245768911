/** An id is its topic, a colon and a key, so a tap can be routed by id alone. */
export type Topic = 'task' | 'focus'

export function notificationId(topic: Topic, key: string): string {
  return `${topic}:${key}`
}

/** Null for an id of another topic. */
export function keyWithin(topic: Topic, id: string): string | null {
  const prefix = notificationId(topic, '')
  return id.startsWith(prefix) ? id.slice(prefix.length) : null
}
