export { ClaimScreen as default } from '@/src/features/claims/presentation/screens/ClaimScreen';
