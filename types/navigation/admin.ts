export type AdminRoutes = Record<never, never>;
