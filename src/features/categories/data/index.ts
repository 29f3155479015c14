export { categoryName, listCategories } from './categoryStore';
