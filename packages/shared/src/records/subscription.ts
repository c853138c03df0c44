import { z } from 'zod';
import { idField, instantField } from './fields';
import { PRODUCTS } from './vocabulary';

export const subscriptionSchema = z.object({
  /** The user's id, since an account has one Subscription. */
  id: idField,
  userId: idField,
  product: z.enum(PRODUCTS),
  state: z.enum(['trial', 'active', 'grace', 'expired']),
  expiresAt: instantField,
});
export type Subscription = z.infer<typeof subscriptionSchema>;
