import { limits } from '../limits';

export const accessRefusals = {
  invalid_input: [400, '{{problem}}'],
  signed_out: [401, 'Sign in to continue.'],
  wrong_code: [401, 'That code is wrong or has expired. Check it, or ask for a new one.'],
  admin_only: [403, 'Only an admin of this group can do that.'],
  not_found: [404, "That doesn't exist, or you're not in its group."],
  unknown_player: [404, "That player isn't in this group."],
  already_exists: [409, 'That has been saved already.'],
  body_too_large: [413, `A request can hold ${limits.jsonBytes / 1000} kB at most.`],
  too_many_tries: [429, 'Too many tries. Try again in {{minutes}} min.'],
  server_error: [500, 'Something went wrong on our side. Try again in a moment.'],
  mail_failed: [503, "We couldn't send the mail. Check the address, or try again in a moment."],
} as const;
