import { signInFormSchema, signUpFormSchema } from '../credentials';

it('normalizes the e-mail address and leaves the password as typed', () => {
  expect(
    signUpFormSchema.parse({ email: ' Athlete+Gym@Example.COM ', password: ' Jump High ' }),
  ).toEqual({
    email: 'athlete+gym@example.com',
    password: ' Jump High ',
  });
});

it.each(['', 'athlete', 'athlete@example', 'athlete@example.', 'ath lete@example.com'])(
  'rejects the e-mail address "%s"',
  (email) => {
    expect(signInFormSchema.safeParse({ email, password: 'password' }).success).toBe(false);
  },
);

it('applies the minimum password length to sign-up only', () => {
  const credentials = { email: 'athlete@example.com', password: '1234567' };

  expect(signUpFormSchema.safeParse(credentials).success).toBe(false);
  expect(signInFormSchema.safeParse(credentials).success).toBe(true);
});
