export const financeTexts = {};
