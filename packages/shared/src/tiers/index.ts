export * from './allowances';
// Named one by one, so that asking what a tier allows does not build these schemas.
export type * from './products';
export { offerSchema, purchaseSchema, productsAt } from './products';
