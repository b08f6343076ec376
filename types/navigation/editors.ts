export type EditorsRoutes = Record<never, never>;
