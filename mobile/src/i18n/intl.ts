// Browsers bring a complete Intl of their own.
export {};
