import type { ReceiptVerifier } from '../ports'

/** Until a store's verifier takes its place, no receipt grants anything. */
export const noReceipts: ReceiptVerifier = { verify: async () => null }
