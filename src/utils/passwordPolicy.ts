const MIN_PASSWORD_LENGTH = 12;
export const MAX_PASSWORD_LENGTH = 128;

export const PASSWORD_POLICY_MESSAGE = `Use at least ${MIN_PASSWORD_LENGTH} characters, with a letter and a digit.`;

export interface PasswordRule {
  isMet: boolean;
  label: string;
}

/** Mirrors the server's policy, which counts code points and accepts any script. */
export function checkPasswordRules(password: string): PasswordRule[] {
  return [
    {
      isMet: Array.from(password).length >= MIN_PASSWORD_LENGTH,
      label: `At least ${MIN_PASSWORD_LENGTH} characters`,
    },
    { isMet: /\p{L}/u.test(password), label: 'A letter' },
    { isMet: /\p{Nd}/u.test(password), label: 'A digit' },
  ];
}

export function isPasswordValid(password: string): boolean {
  return checkPasswordRules(password).every(({ isMet }) => isMet);
}
