import { expect, test } from 'vitest';
import { normalizeInviteCode } from './invite-code';

test.each([
  ' k7m2qx\n',
  'K7M 2QX',
  'k7m-2qx',
  '\u200eK7M2QX.',
  'https://fullside.example/join/K7M2QX',
  'Join us on Fullside: https://fullside.example/join/k7m2qx?utm_source=chat See you!',
  'https://fullside.example/matchday/1b9d6bcd?invite=K7M2QX',
])('normalizes %j', (input) => {
  expect(normalizeInviteCode(input)).toBe('K7M2QX');
});
