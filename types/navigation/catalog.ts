export type CatalogRoutes = {
  Stores: undefined;
  Menu: undefined;
  ItemOptions: { menuItemId: string };
};
