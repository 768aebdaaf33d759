import { onboardingSchema, profileSchema } from './profileSchema';

const profile = { displayName: 'Marsh Light', handle: 'marsh_light', bio: '' };
const onboarding = { ...profile, birthDate: '1998-03-14', readingLanguages: ['en'] };

it.each([
  ['a handle of 3 characters', { handle: 'a_1' }, true],
  ['a handle of 2 characters', { handle: 'ab' }, false],
  ['a handle of 31 characters', { handle: 'a'.repeat(31) }, false],
  ['a handle with an accent', { handle: 'rené' }, false],
  ['a blank name', { displayName: '  ' }, false],
  ['a name of 50 code points', { displayName: '🕯'.repeat(50) }, true],
  ['a name of 51 code points', { displayName: 'a'.repeat(51) }, false],
  ['a bio of 501 code points', { bio: 'a'.repeat(501) }, false],
])('profile validity with %s', (_name, changes, expectedValidity) => {
  expect(profileSchema.safeParse({ ...profile, ...changes }).success).toBe(expectedValidity);
});

it('normalizes the name and the handle', () => {
  const result = profileSchema.parse({
    ...profile,
    displayName: ' Marsh\0 Light ',
    handle: 'Marsh_Light ',
  });

  expect(result).toEqual(profile);
});

it.each([
  ['no birth date', { birthDate: '' }],
  ['a future birth date', { birthDate: '2999-01-01' }],
  ['a birth date before 1900', { birthDate: '0198-03-14' }],
  ['no language', { readingLanguages: [] }],
])('rejects onboarding with %s', (_name, changes) => {
  expect(onboardingSchema.safeParse({ ...onboarding, ...changes }).success).toBe(false);
});
