import { emailSchema, phoneNumberSchema, signInCodeSchema, signUpSchema } from '@/domain/account/account-inputs';

describe('email', () => {
  test.each([
    ['capitals and spaces', '  Maya@Example.COM '],
    ['invisible marks', '\u202amaya@example.com\u200b\u202c'],
    ['full-width characters', 'ｍａｙａ＠example．com'],
  ])('accepts an address with %s', (_description, text) => {
    expect(emailSchema.parse(text)).toBe('maya@example.com');
  });

  test.each(["o'brien+books@mail.example.co.uk", 'r&d@example.com'])('accepts %j', (text) => {
    expect(emailSchema.parse(text)).toBe(text);
  });

  test.each(['', 'maya', 'maya@example', 'maya@example.com, noor@example.com', 'maya@example.com\nBcc: a@b.co'])(
    'refuses %j',
    (text) => {
      expect(emailSchema.safeParse(text).success).toBe(false);
    },
  );
});

describe('display name', () => {
  const { displayName: displayNameSchema } = signUpSchema.shape;

  test.each(['M', 'a'.repeat(50), '𠮷'.repeat(50), 'Siobhán O’Neill'])('accepts %j', (name) => {
    expect(displayNameSchema.parse(name)).toBe(name);
  });

  test.each(['', '   ', '\u200b', 'a'.repeat(51)])('refuses %j', (name) => {
    expect(displayNameSchema.safeParse(name).success).toBe(false);
  });

  test('collapses whitespace', () => {
    expect(displayNameSchema.parse(' Maya \n Oyelaran ')).toBe('Maya Oyelaran');
  });
});

describe('phone number', () => {
  test.each(['', '+1 415 555 0132', '(415) 555-0132', '+44 (0)20 7946 0958', '06.12.34.56.78'])(
    'accepts %j',
    (text) => {
      expect(phoneNumberSchema.parse(text)).toBe(text);
    },
  );

  test('accepts a number copied from a contacts app', () => {
    expect(phoneNumberSchema.parse('\u202d+1\u00a0(415)\u00a0555\u20110132\u202c')).toBe('+1 (415) 555-0132');
  });

  test.each(['555', 'call me', '1234567890123456'])('refuses %j', (text) => {
    expect(phoneNumberSchema.safeParse(text).success).toBe(false);
  });
});

test.each(['012345', ' 012 345 ', '012-345', '０１２３４５'])('accepts the sign-in code %j', (text) => {
  expect(signInCodeSchema.parse(text)).toBe('012345');
});

test('keeps the spaces of a password', () => {
  expect(signUpSchema.shape.password.parse(' three small stones ')).toBe(' three small stones ');
});
