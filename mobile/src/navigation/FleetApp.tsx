export const FleetApp = (): null => null;
