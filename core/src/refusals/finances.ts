export const financeRefusals = {
  amount_invalid: [400, 'Enter the amount as a number.'],
  amount_ambiguous: [400, 'That can be read two ways. Type {{integer}} or {{decimal}}.'],
  amount_negative: [400, 'Enter the amount without a minus sign.'],
  amount_zero: [400, 'The amount must be greater than 0.'],
  amount_not_integer: [400, '{{currency}} amounts have no decimals.'],
  amount_too_precise: [400, '{{currency}} amounts have {{digitCount}} decimals at most.'],
  amount_too_large: [400, 'That amount is too large.'],
  merge_both_paid: [409, 'Both have a payment for {{month}}. Reject or void one of them first.'],
} as const;
