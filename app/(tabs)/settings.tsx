export { PreferencesScreen as default } from '@/src/features/settings/presentation/screens/PreferencesScreen';
