import { DAY } from '@voice-do-diary/core/time'
import type { Billing, BillingStatus, KeyValueStore, Plan } from '@/ports'

const PLANS: Plan[] = [
  { id: 'yearly', period: 'year', price: '$29.99' },
  { id: 'monthly', period: 'month', price: '$3.99' },
]

export class FakeBilling implements Billing {
  constructor(private readonly storage: KeyValueStore) {}

  async getPlans() {
    return PLANS
  }
  async buy(planId: string) {
    await this.storage.set(
      'paidUntil',
      String(Date.now() + (planId === 'yearly' ? 365 : 30) * DAY)
    )
    return this.getStatus()
  }
  restore() {
    return this.getStatus()
  }
  async getStatus(): Promise<BillingStatus> {
    const expiresAt = Number(await this.storage.get('paidUntil'))
    if (expiresAt <= Date.now())
      return { isPremium: false, expiresAt: null, receipt: null }
    return { isPremium: true, expiresAt, receipt: `fake-receipt:${expiresAt}` }
  }
}
