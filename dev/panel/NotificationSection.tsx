import type { Preview } from '../preview/createPreview'

export function NotificationSection(_props: { preview: Preview }) {
  return null
}
