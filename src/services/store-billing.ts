export interface StoreProduct {
  productId: string;
  /** Formatted by the store in the customer's currency. */
  displayPrice: string;
}

export interface StoreTransaction {
  transactionId: string;
  productId: string;
  /** The receipt that the server verifies. */
  signedTransaction: string;
}

export type StorePurchase =
  { status: 'purchased'; transaction: StoreTransaction } | { status: 'pending' | 'cancelled' };

/** The device's app store. modules/store-kit implements it. */
export interface StoreBilling {
  /** Omits the products that the customer's storefront does not sell. */
  listProducts(productIds: string[]): Promise<StoreProduct[]>;
  purchaseProduct(productId: string, appAccountToken: string): Promise<StorePurchase>;
  /** The store keeps a transaction here, across launches, until finishTransaction. */
  listUnfinishedTransactions(): Promise<StoreTransaction[]>;
  /** The latest transaction of each active subscription. */
  listCurrentTransactions(): Promise<StoreTransaction[]>;
  /** Downloads the customer's transactions after a store sign-in. Resolves to false when the user cancels it. */
  syncTransactions(): Promise<boolean>;
  finishTransaction(transactionId: string): Promise<void>;
  showManageSubscriptions(): Promise<void>;
  /** Reports renewals, refunds and pending purchases that were approved. */
  addListener(
    eventName: 'onTransactionUpdate',
    listener: (event: { transaction: StoreTransaction }) => void,
  ): { remove(): void };
}
