export interface ReceiptVerifier {
  /** Null unless the store vouches that this user made the purchase. */
  verify(
    receipt: string,
    userId: string
  ): Promise<{ expiresAt: number | null } | null>
}
