import {
  monthAround,
  recordingsLeft,
  type Usage,
} from '@voice-do-diary/core/allowance'
import { hasPremium, type User, userSchema } from '@voice-do-diary/core/model'
import { createStore } from 'zustand'
import { failureCode } from '@/api'
import type { Session } from '@/features/auth'
import type { Billing, BillingStatus } from '@/ports'

/** `unconfirmed` was paid for, and is handed to the server again later. */
export type PurchaseResult =
  | 'premium'
  | 'cancelled'
  | 'nothingFound'
  | 'storeFailed'
  | 'refused'
  | 'unconfirmed'

interface Options {
  updateUser: (user: User) => Promise<void>
  /** Set once this account has bought here: a receipt is not every account's on the phone. */
  purchaserFlag: string
}

/** The account's plan: what it allows, and the purchases that change it. */
export function createSubscription(
  session: Session,
  { updateUser, purchaserFlag }: Options
) {
  const { database, api, user, signal } = session
  const { billing, flags, foreground, online, log } = session.services
  const usage = createStore<Usage>(() => ({ from: 0, recordings: 0 }))

  function report(error: unknown) {
    if (!signal.aborted && !failureCode(error)) log.failure('check plan', error)
  }

  /** Deleted recordings count too, and sync brings other devices' rows. */
  async function count() {
    const { from, until } = monthAround(Date.now())
    const [row] = await database.query(
      'SELECT count(*) AS saved FROM recordings WHERE createdAt >= ? AND createdAt < ?',
      [from, until]
    )
    usage.setState({ from, recordings: Number(row?.saved) })
  }

  const redeem = (receipt: string) =>
    api
      .request('POST', '/account/receipt', {
        body: { receipt },
        reply: userSchema,
      })
      .then(updateUser)

  /** Learns of an operator's grant, and passes on a renewal or an unconfirmed purchase. */
  async function refreshAccount() {
    await api.request('GET', '/account', { reply: userSchema }).then(updateUser)
    if (!billing || !(await flags.get(purchaserFlag))) return
    const { receipt, expiresAt } = await billing.getStatus()
    if (receipt && !hasPremium(user.getState(), (expiresAt ?? Date.now()) - 1))
      await redeem(receipt)
  }

  async function purchase(
    askStore: (store: Billing) => Promise<BillingStatus | 'cancelled'>
  ): Promise<PurchaseResult> {
    const status = billing && (await askStore(billing).catch(() => null))
    if (!status) return 'storeFailed'
    if (status === 'cancelled') return status
    if (!status.receipt) return 'nothingFound'
    try {
      await flags.set(purchaserFlag, 'yes')
      await redeem(status.receipt)
      return hasPremium(user.getState(), Date.now())
        ? 'premium'
        : 'nothingFound'
    } catch (error) {
      return failureCode(error) === 'receipt_invalid'
        ? 'refused'
        : 'unconfirmed'
    }
  }

  function refresh() {
    if (!foreground.getState()) return
    count().catch(report)
    if (online.getState()) refreshAccount().catch(report)
  }

  return {
    usage,
    /** Answers at once, because the mic asks on touch-down. */
    mayRecord: () =>
      recordingsLeft(user.getState(), usage.getState(), Date.now()) > 0,
    buy: (planId: string) => purchase((store) => store.buy(planId)),
    restore: () => purchase((store) => store.restore()),
    watch() {
      refresh()
      const stops = [
        foreground.subscribe(refresh),
        online.subscribe(refresh),
        database.subscribe(({ tables }) => {
          if (tables.has('recordings')) count().catch(report)
        }),
      ]
      return () => stops.forEach((stop) => stop())
    },
  }
}

export type Subscription = ReturnType<typeof createSubscription>
