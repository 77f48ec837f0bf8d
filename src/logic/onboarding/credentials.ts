import { z } from 'zod';

export const MIN_PASSWORD_LENGTH = 8;

const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .min(1, 'Enter your email address.')
  .pipe(
    z.email({
      pattern: /^[^\s@]+@[^\s@]+\.[^\s@.]+$/,
      error: 'That doesn’t look like an email address.',
    }),
  );

export const passwordResetFormSchema = z.object({ email: emailSchema });

/** Has no minimum length, because Firebase's reset page accepts a shorter password than sign-up. */
export const signInFormSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.'),
});

export const signUpFormSchema = z.object({
  email: emailSchema,
  password: z.string().min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`),
});

export type Credentials = z.infer<typeof signInFormSchema>;
