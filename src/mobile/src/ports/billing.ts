export interface Plan {
  id: string
  period: 'month' | 'year'
  /** As the store writes it, currency included. */
  price: string
}

export interface BillingStatus {
  isPremium: boolean
  expiresAt: number | null
  /** The store's proof of purchase, which the server verifies. */
  receipt: string | null
}

/** Every call rejects on failure, leaving the status unchanged. */
export interface Billing {
  getPlans(): Promise<Plan[]>
  buy(planId: string): Promise<BillingStatus | 'cancelled'>
  restore(): Promise<BillingStatus>
  getStatus(): Promise<BillingStatus>
}
