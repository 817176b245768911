import type { Preview } from '../preview/createPreview'

export function BillingSection(_props: { preview: Preview }) {
  return null
}
