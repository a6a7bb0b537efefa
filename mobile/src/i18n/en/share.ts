export const share = {
  title: 'Share result',
  formatLabel: 'Image format',
  format: { story: 'Story 9:16', post: 'Post 1:1' },
  preview: { story: 'Story preview', post: 'Post preview' },
  shareImage: { story: 'Share story', post: 'Share post' },
  shareText: 'Share as text',
  rendering: 'Making the image',
  renderFailed: "The image couldn't be made",
  renderFailedBody: 'Try again, or share the result as text.',
  photoUnavailable: "The cover photo didn't load, so the image shows a pitch instead.",
  scorer: '{{name}} ({{count}})',
  text: {
    heading: '⚽ {{group}}, {{date}}',
    scorers: 'Scorers: {{scorers}}',
    award: '{{category}}: {{names}}',
    link: 'Full result: {{url}}',
  },
} as const;
