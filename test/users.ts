import { randomUUID } from 'node:crypto';

import type { User } from '@/lib/api/schema.gen';

/** An adult reader of English. Each has a new id, and so device storage of its own. */
export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: randomUUID(),
    email: 'reader@example.com',
    birthDate: '1990-03-14',
    handle: 'night_reader',
    displayName: 'Night Reader',
    bio: '',
    readingLanguages: ['en'],
    role: 'user',
    proUntil: null,
    createdAt: '2026-01-01T00:00:00Z',
    ...overrides,
  };
}
