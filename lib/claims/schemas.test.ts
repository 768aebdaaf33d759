import { appealSchema } from './schemas';

describe('statement length', () => {
  it.each([
    ['19 characters and padding', `  ${'a'.repeat(19)}  `, false],
    ['10 emoji, which are 20 UTF-16 units', '🕯'.repeat(10), false],
    ['20 characters', 'a'.repeat(20), true],
    ['5,000 emoji', '🕯'.repeat(5000), true],
    ['5,001 characters', 'a'.repeat(5001), false],
  ])('counts code points without padding: %s', (_name, appealText, isValid) => {
    expect(appealSchema.safeParse({ appealText }).success).toBe(isValid);
  });
});
