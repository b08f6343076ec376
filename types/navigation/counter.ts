export type CounterRoutes = Record<never, never>;
