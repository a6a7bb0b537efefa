export const awardTexts = {};
