import { type BillingServiceFactory, StoreUnavailableError } from './billing-service';

function rejectAsUnavailable(): Promise<never> {
  return Promise.reject(new StoreUnavailableError('this build has no store adapter'));
}

/** The `BillingService` of a build without a billing library. docs/billing.md describes connecting a store. */
export const createUnavailableBillingService: BillingServiceFactory = () => ({
  listProducts: rejectAsUnavailable,
  purchase: rejectAsUnavailable,
  restore: rejectAsUnavailable,
  onEntitlementChange: () => () => {},
});
