import { PRO_PLANS } from '@cartload/domain/plans';
import { delay } from 'es-toolkit';
import { EventEmitter } from 'eventemitter3';
import { createStore } from 'zustand/vanilla';

import type { StoreBilling, StoreProduct, StorePurchase, StoreTransaction } from '@/services/store-billing';

import { createStandInReceipt } from '../test-logins';

const LICENSE_PRICE_USD = 100;

interface FakeBillingState {
  /** How the store answers. `failed` rejects every request. */
  outcome: StorePurchase['status'] | 'failed';
  delayMs: number;
  pendingPurchase: { farmId: string; licenseCount: number } | null;
}

/** An App Store with one customer. Only the dev server accepts its receipts. */
export class FakeBilling implements StoreBilling {
  readonly state = createStore<FakeBillingState>(() => ({ outcome: 'purchased', delayMs: 0, pendingPurchase: null }));
  manageSheetCount = 0;

  private transactionCount = 0;
  private subscription: { licenseCount: number; transaction: StoreTransaction } | null = null;
  private readonly unfinishedTransactions = new Map<string, StoreTransaction>();
  private readonly events = new EventEmitter<{ onTransactionUpdate: [{ transaction: StoreTransaction }] }>();

  /** Replaces the subscription as a change outside the app does. A licenseCount of 0 ends it. */
  grantLicenses(farmId: string, licenseCount: number): void {
    this.events.emit('onTransactionUpdate', { transaction: this.createTransaction(farmId, licenseCount) });
  }

  approvePendingPurchase(): void {
    const { pendingPurchase } = this.state.getState();
    this.state.setState({ pendingPurchase: null });
    if (pendingPurchase) this.grantLicenses(pendingPurchase.farmId, pendingPurchase.licenseCount);
  }

  async listProducts(productIds: string[]): Promise<StoreProduct[]> {
    await this.waitForOutcome();
    return productIds.map((productId) => ({
      productId,
      displayPrice: `$${getLicenseCount(productId) * LICENSE_PRICE_USD - 1}.99`,
    }));
  }

  async purchaseProduct(productId: string, farmId: string): Promise<StorePurchase> {
    const status = await this.waitForOutcome();
    const licenseCount = getLicenseCount(productId);
    if (status === 'pending') this.state.setState({ pendingPurchase: { farmId, licenseCount } });
    if (status !== 'purchased') return { status };

    // A downgrade starts at the next renewal, so the App Store returns the current transaction.
    if (this.subscription && this.subscription.licenseCount >= licenseCount) {
      return { status, transaction: this.subscription.transaction };
    }
    return { status, transaction: this.createTransaction(farmId, licenseCount) };
  }

  async listUnfinishedTransactions(): Promise<StoreTransaction[]> {
    return [...this.unfinishedTransactions.values()];
  }

  async listCurrentTransactions(): Promise<StoreTransaction[]> {
    return this.subscription ? [this.subscription.transaction] : [];
  }

  async syncTransactions(): Promise<boolean> {
    return (await this.waitForOutcome()) !== 'cancelled';
  }

  async finishTransaction(transactionId: string): Promise<void> {
    this.unfinishedTransactions.delete(transactionId);
  }

  async showManageSubscriptions(): Promise<void> {
    await this.waitForOutcome();
    this.manageSheetCount += 1;
  }

  addListener(eventName: 'onTransactionUpdate', listener: (event: { transaction: StoreTransaction }) => void) {
    this.events.on(eventName, listener);
    return { remove: () => void this.events.off(eventName, listener) };
  }

  private async waitForOutcome(): Promise<StorePurchase['status']> {
    const { outcome, delayMs } = this.state.getState();
    if (delayMs > 0) await delay(delayMs);
    if (outcome === 'failed') throw new Error('The outcome of FakeBilling is set to failed');
    return outcome;
  }

  private createTransaction(farmId: string, licenseCount: number): StoreTransaction {
    this.transactionCount += 1;
    const transaction = {
      transactionId: String(this.transactionCount),
      productId: PRO_PLANS.find((plan) => plan.licenseCount === licenseCount)?.planId ?? 'stand-in',
      signedTransaction: createStandInReceipt(farmId, licenseCount),
    };
    this.subscription = licenseCount > 0 ? { licenseCount, transaction } : null;
    this.unfinishedTransactions.set(transaction.transactionId, transaction);
    return transaction;
  }
}

function getLicenseCount(productId: string): number {
  const plan = PRO_PLANS.find(({ planId }) => planId === productId);
  if (!plan) throw new Error(`PRO_PLANS has no productId ${productId}`);
  return plan.licenseCount;
}
