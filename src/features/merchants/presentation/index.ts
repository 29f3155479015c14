export { useMerchantSuggestions } from './useMerchantSuggestions';
