import { randomBytes, randomUUID } from 'node:crypto';

import { format } from 'date-fns/format';
import { subDays } from 'date-fns/subDays';
import { subYears } from 'date-fns/subYears';

import { requestIdentityToken } from '@/dev/identityToken';
import { type ApiClient, createApiClient } from '@/lib/api/client';
import type { OnboardingRequest, OwnWorkDetail, User, WorkPatch } from '@/lib/api/schema.gen';

import { API_URL } from './environment';

/** `user` is null until onboarding. */
export type TestSession = { email: string; token: string; user: User | null; api: ApiClient };
export type TestUser = TestSession & { user: User };

type UserOptions = Partial<OnboardingRequest> & { age?: number };
type ChapterText = { title: string; body: string };
type WorkOptions = WorkPatch & { chapters?: ChapterText[]; isPublished?: boolean };

const DEFAULT_CHAPTER = { title: 'Arrival', body: 'The ferry came in an hour before dawn.' };

/** Tests share one database, so whatever they look up by name must be unique. */
export function createUniqueWord(): string {
  return `x${randomBytes(4).toString('hex')}`;
}

export function isUniqueWord(text: string): boolean {
  return /^x[0-9a-f]{8}$/.test(text);
}

export function createEmail(): string {
  return `${createUniqueWord()}@talewick.test`;
}

/** The birthday lies a month back, so that no time zone changes the age. */
export function getBirthDate(age: number): string {
  return format(subDays(subYears(new Date(), age), 30), 'yyyy-MM-dd');
}

/** Signs in through the local issuer, which has no limit on attempts, creating the account if new. */
async function createSession(email = createEmail()): Promise<TestSession> {
  const { identityToken } = await requestIdentityToken(API_URL, { provider: 'google', email });
  const { token, user } = await createApiClient({ baseUrl: API_URL }).post('/auth/google', {
    body: { identityToken },
  });
  return { email, token, user, api: createApiClient({ baseUrl: API_URL, getToken: () => token }) };
}

async function signIn(email: string): Promise<TestUser> {
  const { user, ...session } = await createSession(email);
  if (!user) throw new Error(`The account of ${email} has no profile`);
  return { ...session, user };
}

async function createUser({ age = 30, ...profile }: UserOptions = {}): Promise<TestUser> {
  const session = await createSession();
  const user = await session.api.post('/me', {
    body: {
      birthDate: getBirthDate(age),
      handle: createUniqueWord(),
      displayName: 'Fern Hollow',
      readingLanguages: ['en'],
      ...profile,
    },
  });
  return { ...session, user };
}

async function createWork({ api }: TestUser, options: WorkOptions = {}): Promise<OwnWorkDetail> {
  const { chapters = [DEFAULT_CHAPTER], isPublished = true, ...metadata } = options;
  const workId = randomUUID();
  await api.post('/works', {
    body: {
      id: workId,
      title: `The Crossing ${createUniqueWord()}`,
      summary: 'A ferry pilot carries one passenger too many.',
      category: 'fantasy',
      language: 'en',
      contentRating: 'general',
      ...metadata,
    },
  });

  const revisions = [];
  for (const chapter of chapters) {
    const id = randomUUID();
    const { revision } = await api.put('/chapters/{id}', {
      params: { path: { id } },
      body: { ...chapter, workId, baseRevision: 0, mutationId: randomUUID() },
    });
    revisions.push({ id, revision });
  }

  const params = { path: { id: workId } };
  if (!isPublished) return api.get('/me/works/{id}', { params });
  return api.post('/works/{id}/publish', {
    params,
    body: { rightsConfirmed: true, chapters: revisions },
  });
}

async function findWorkId({ api }: TestUser, title: string): Promise<string> {
  const { items } = await api.get('/search', { params: { query: { q: title } } });
  const work = items.find((item) => 'title' in item && item.title === title);
  if (!work) throw new Error(`Search found no work titled "${title}"`);
  return work.id;
}

async function getNewestMail(email: string): Promise<{ subject: string; text: string }> {
  const response = await fetch(`${API_URL}/dev/mail?to=${encodeURIComponent(email)}`);
  if (!response.ok)
    throw new Error(`GET /dev/mail for ${email} returned status ${response.status}`);
  return response.json();
}

async function getEmailCode(email: string): Promise<string> {
  const { text } = await getNewestMail(email);
  const code = /\d{6}/.exec(text)?.[0];
  if (!code) throw new Error(`The newest mail to ${email} holds no code`);
  return code;
}

/** Arranges data through the real server's API. */
export const backend = {
  createSession,
  signIn,
  createUser,
  createWork,
  findWorkId,
  getNewestMail,
  getEmailCode,
};
