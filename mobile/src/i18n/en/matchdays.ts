export const matchdays = {} as const;
