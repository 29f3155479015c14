export { allowsNewReceipt } from './quota';
