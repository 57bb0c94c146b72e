/** How a purchase, a restore or a manual recheck ended. */
export type BillingOutcome =
  | 'verified'
  /** The server could not be asked. The receipt is stored. */
  | 'checkUnavailable'
  /** The server found no active subscription for the receipt. */
  | 'rejected'
  | 'pending'
  | 'cancelled'
  | 'failed'
  | 'nothingToRestore'
  | 'restoreCancelled'
  | 'restoreFailed';
