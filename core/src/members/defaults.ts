/** The window that "Regulars first" starts with when an admin turns it on. */
export const defaultPriorityWindowHours = 24;
