export type HomeRoutes = {
  PaySheet: { cardId?: string } | undefined;
};
