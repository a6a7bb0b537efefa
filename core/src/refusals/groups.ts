export const groupRefusals = {
  removed_from_group: [403, 'An admin removed you from this group. Ask them to add you back.'],
  wrong_invite_code: [404, 'No group has that code. Check it, or ask an admin for a new invite.'],
  claim_not_found: [404, 'That request was withdrawn, or another admin has answered it.'],
  player_not_claimable: [
    409,
    'That name is no longer free. Pick another, or join as a new player.',
  ],
  last_admin: [409, '{{group}} needs an admin. Make someone else an admin, or delete the group.'],
  admin_needs_account: [409, "A player who isn't on Fullside can't be an admin."],
  name_owned_by_account: [409, 'Members choose their own name, in their account.'],
  currency_in_use: [409, "The currency can't change once money has been recorded."],
  merge_same_member: [409, 'Choose two different players to merge.'],
  merge_two_accounts: [409, "Both have an account, so they can't be merged. Remove one instead."],
  merge_played_together: [409, "Both played on {{kickoff}}, so they can't be the same person."],
} as const;
