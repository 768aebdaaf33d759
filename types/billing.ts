/** The yearly plan. `proUntil` is what the store knows of an earlier purchase on this device. */
export type Plan = {
  name: string;
  /** Formatted by the store, in the buyer's currency. */
  price: string;
  period: 'year';
  proUntil: string | null;
};

/** The server takes the date from `receipt`, never from `proUntil`. */
export type Purchase = { proUntil: string; receipt: string };

/** The store's billing. Each method rejects with a `BillingError`. */
export interface Billing {
  getPlan(): Promise<Plan>;
  purchase(): Promise<Purchase>;
  restore(): Promise<Purchase>;
}
