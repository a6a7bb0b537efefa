export const account = {
  title: 'Account',
  profile: 'Profile',
  name: 'Name',
  yourName: 'Your name',
  nameHint: 'Your groups see it on lists, teams and results.',
  photo: 'Photo',
  photoTitle: 'Your photo',
  addPhoto: 'Help new players recognize you',
  changePhoto: 'Change or remove it',
  savingPhoto: 'Saving…',
  notices: 'Notices',
  emailNotices: 'E-mail me',
  emailNoticesHint: 'New games, changes, reminders, and when you get a spot.',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    body: "Your groups are taken off this device. You'll need a code from your e-mail to sign in again.",
    unsentBody_one:
      "{{count}} change on this device hasn't been sent. If you sign out now, it is lost.",
    unsentBody_other:
      "{{count}} changes on this device haven't been sent. If you sign out now, they are lost.",
    confirmUnsent: 'Sign out anyway',
  },
  delete: {
    action: 'Delete account',
    hint: 'Erase your personal data for good',
    title: 'Delete your account?',
    body: 'You leave all your groups, and your e-mail address, name, photo and receipts are erased. Results and amounts stay, under "{{name}}". This can\'t be undone.',
    done: 'Your account was deleted',
  },
} as const;
