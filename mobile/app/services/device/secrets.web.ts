import type { SecretName } from './secrets';

// A browser has no keychain.
export const readSecret = async (name: SecretName): Promise<string | null> =>
  localStorage.getItem(`secret:${name}`);

export const writeSecret = async (
  name: SecretName,
  value: string | null
): Promise<void> =>
  value === null
    ? localStorage.removeItem(`secret:${name}`)
    : localStorage.setItem(`secret:${name}`, value);
