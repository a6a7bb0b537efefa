export const rsvps = {} as const;
