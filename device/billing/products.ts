import { fetchProducts, type ProductOrSubscription, type RequestPurchaseProps } from "expo-iap";

import type { Plan } from "@/services/billing";

// One product per period, because a Play purchase does not report its base plan.
const PLANS = [
  { productId: "errand.pro.monthly", period: "month" },
  { productId: "errand.pro.yearly", period: "year" },
] as const;

export const PRODUCT_IDS = PLANS.map((plan) => plan.productId);

function getBasePlanToken(product: ProductOrSubscription) {
  return product.subscriptionOffers?.find((offer) => offer.id === offer.basePlanIdAndroid)
    ?.offerTokenAndroid;
}

/** Play also returns "not-found" and "no-offers-available" products, which have no base plan. */
async function fetchPurchasableProducts(): Promise<ProductOrSubscription[]> {
  const products = (await fetchProducts({ skus: PRODUCT_IDS, type: "subs" })) ?? [];
  return products.filter((product) => product.platform === "ios" || getBasePlanToken(product));
}

export async function fetchPlans(): Promise<Plan[]> {
  const products = await fetchPurchasableProducts();
  const plans = PLANS.flatMap((plan) => {
    const product = products.find(({ id }) => id === plan.productId);
    // The product's price is the recurring one. An offer's price may be that of a free trial.
    return product ? [{ ...plan, price: product.displayPrice }] : [];
  });
  if (plans.length === 0) throw new Error(`The store offers none of ${PRODUCT_IDS.join(", ")}.`);
  return plans;
}

/** Fetches the product again, because Play rejects a stale offer token. */
export async function fetchPurchaseRequest(sku: string): Promise<RequestPurchaseProps> {
  const product = (await fetchPurchasableProducts()).find(({ id }) => id === sku);
  if (!product) throw new Error(`The store does not offer sku "${sku}".`);
  const offerToken = getBasePlanToken(product);
  return {
    type: "subs",
    request: offerToken
      ? { google: { skus: [sku], subscriptionOffers: [{ sku, offerToken }] } }
      : { apple: { sku } },
  };
}
