export type StaffRoutes = {
  OrderBoardHistory: undefined;
};
