import { emailSchema, normalizeEmailCode } from './credentials';

it('trims and lowercases an email address', () => {
  expect(emailSchema.parse({ email: ' Reader@Example.com ' })).toEqual({
    email: 'reader@example.com',
  });
});

it.each(['', 'reader', 'reader@', 'two words@example.com'])('rejects the address "%s"', (email) => {
  expect(emailSchema.safeParse({ email }).success).toBe(false);
});

it.each(['123 456', 'Code: 123-456', '1234567', '١٢٣٤٥٦', '۱۲۳۴۵۶', '１２３４５６'])(
  'reads "%s" as the code 123456',
  (text) => {
    expect(normalizeEmailCode(text)).toBe('123456');
  },
);
