import { DAY, SECOND } from '@voice-do-diary/core/time'
import { createStore } from 'zustand'
import type { Billing, BillingStatus, KeyValueStore, Plan } from '@/ports'

const PLANS: Plan[] = [
  { id: 'yearly', period: 'year', price: '$29.99' },
  { id: 'monthly', period: 'month', price: '$3.99' },
]
const SLOW = 4 * SECOND
const PAID_UNTIL = 'fakeStore.paidUntil'

export type BillingOutcome = 'success' | 'cancel' | 'failure' | 'slow'

export class FakeBilling implements Billing {
  readonly outcome = createStore<BillingOutcome>(() => 'success')

  constructor(private readonly storage: KeyValueStore) {}

  async getPlans() {
    return PLANS
  }

  async buy(planId: string) {
    await this.askStore()
    if (this.outcome.getState() === 'cancel') return 'cancelled' as const
    const days = planId === 'yearly' ? 365 : 30
    await this.storage.set(PAID_UNTIL, String(Date.now() + days * DAY))
    return this.getStatus()
  }

  async restore() {
    await this.askStore()
    return this.getStatus()
  }

  async getStatus(): Promise<BillingStatus> {
    const expiresAt = Number(await this.storage.get(PAID_UNTIL))
    if (expiresAt <= Date.now())
      return { isPremium: false, expiresAt: null, receipt: null }
    return { isPremium: true, expiresAt, receipt: `fake-receipt:${expiresAt}` }
  }

  private async askStore() {
    const outcome = this.outcome.getState()
    if (outcome === 'failure') throw new Error('The store failed')
    if (outcome === 'slow')
      await new Promise<void>((resolve) => setTimeout(resolve, SLOW))
  }
}
