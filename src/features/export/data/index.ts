export { ALL_DATES, countReceiptsIn, csvOf } from './exportReceipts';
