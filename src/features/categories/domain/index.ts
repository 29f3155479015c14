export { DEFAULT_CATEGORIES } from './category';
