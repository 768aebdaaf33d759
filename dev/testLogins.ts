/** The accounts that the dev server seeds. */
export const TEST_LOGINS = [
  { email: 'reader@talewick.test', description: 'Adult reader' },
  { email: 'teen@talewick.test', description: '17-year-old reader' },
  { email: 'author@talewick.test', description: 'Author' },
  { email: 'pro@talewick.test', description: 'Pro author' },
  { email: 'moderator@talewick.test', description: 'Moderator' },
];
