export const memberTexts = {};
