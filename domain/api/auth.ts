import { object, string } from 'yup';

export const SIGN_IN_CODE_LENGTH = 6;

/** The body of `POST /auth/code`. */
export const codeRequestSchema = object({
  email: string()
    .trim()
    .lowercase()
    .required('Enter your email address')
    .max(254, 'That email address is too long')
    .email('Enter an email address like name@example.com'),
});

/** The body of `POST /auth/token`. Spaces and hyphens in a pasted `code` are removed. */
export const tokenRequestSchema = codeRequestSchema.shape({
  code: string()
    .transform((code: unknown) => (typeof code === 'string' ? code.replace(/[\s-]/g, '') : code))
    .required('Enter the six-digit code')
    .matches(new RegExp(`^\\d{${SIGN_IN_CODE_LENGTH}}$`), 'Enter the six-digit code'),
});

export interface TokenResponse {
  token: string;
  userId: string;
}
