export {
  deadlinesOf,
  ownEndOf,
  ownWarrantiesOf,
  URGENT_WITHIN_DAYS,
  type Deadlines,
  type PurchaseTerms,
} from './deadlines';
export { timeLeft } from './timeLeft';
