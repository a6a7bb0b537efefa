export const form = {
  required: 'Fill this in.',
  tooLong: 'This can be {{max, number}} characters at most.',
  decrease: 'Decrease {{label}}',
  increase: 'Increase {{label}}',
  choose: 'Choose',
  search: 'Search',
  noMatch: 'Nothing matches "{{query}}".',
  keepTyping: 'Type to search {{count}} more.',
  discardTitle: 'Discard your changes?',
  discardBody: "What you entered here hasn't been saved.",
  discard: 'Discard',
  keepEditing: 'Keep editing',
} as const;
