export { CategoryListScreen as default } from '@/src/features/categories/presentation/screens/CategoryListScreen';
