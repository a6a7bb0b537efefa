export const finances = {
  amountPreview: "That's {{amount}}.",
  amountCurrency: 'In {{currency}}.',
} as const;
