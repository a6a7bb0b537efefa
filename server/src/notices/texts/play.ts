export const playTexts = {};
