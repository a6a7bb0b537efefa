export const matchdayTexts = {};
