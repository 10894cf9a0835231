export * from './catalogue';
export * from './starter-kits';
export { catalogueCategories, type CatalogueCategory } from './usual-items';
export type { ItemIcon } from './habits';
