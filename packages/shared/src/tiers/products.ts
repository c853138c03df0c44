import { z } from 'zod';
import { PRODUCTS, type Subscription, type User } from '../records';

export type ProductId = Subscription['product'];

const MONTHS_PAID_PER_YEAR = 10;

const productSchema = z.object({
  id: z.enum(PRODUCTS),
  role: z.enum(['athlete', 'coach']),
  period: z.enum(['monthly', 'yearly']),
  /** In the currency's main unit. */
  price: z.number(),
  currency: z.string(),
  /** Against twelve monthly payments. */
  savingPct: z.number(),
});
export type Product = z.infer<typeof productSchema>;

export const offerSchema = z.object({ products: z.array(productSchema) });
export type Offer = z.infer<typeof offerSchema>;

export const purchaseSchema = z.object({ product: z.enum(PRODUCTS, 'Choose one of the four products.') });

export function productsAt(monthlyPrices: Record<User['role'], number>, currency: string): Product[] {
  return (['athlete', 'coach'] as const).flatMap((role): Product[] => [
    { id: `${role}_monthly`, role, period: 'monthly', price: monthlyPrices[role], currency, savingPct: 0 },
    {
      id: `${role}_yearly`,
      role,
      period: 'yearly',
      price: Math.round(monthlyPrices[role] * MONTHS_PAID_PER_YEAR * 100) / 100,
      currency,
      savingPct: Math.round(100 * (1 - MONTHS_PAID_PER_YEAR / 12)),
    },
  ]);
}
