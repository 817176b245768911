import { useStore } from 'zustand'
import type { Preview } from '../preview/createPreview'
import { Choice, Section } from './controls'

export function BillingSection({ preview: { billing } }: { preview: Preview }) {
  return (
    <Section title="Store">
      <Choice
        label="Purchases"
        options={{
          Success: 'success',
          Cancel: 'cancel',
          Failure: 'failure',
          Slow: 'slow',
        }}
        value={useStore(billing.outcome)}
        onChange={(outcome) => billing.outcome.setState(outcome, true)}
      />
    </Section>
  )
}
