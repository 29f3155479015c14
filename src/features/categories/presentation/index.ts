export { categoryLook } from './categoryLook';
export { useCategories } from './useCategories';
