import { randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import { passwordInput, passwordLength, plainPassword } from '@waterops/domain';
import pLimit from 'p-limit';
import { ApiProblem } from '../problems';
import { checked } from './checked';

export const PASSWORD_RULE = `A password needs at least ${passwordLength.min} characters, and at most ${passwordLength.max}.`;

const MOST_WAITING = 1_000;

/** OWASP's first choice for Argon2id, which is the library's default variant. */
const cost = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Half of Node's four worker threads stay free for compression and files.
const inTurn = pLimit(2);

const unpadded = (bytes: number): string =>
  randomBytes(bytes).toString('base64').replaceAll('=', '');

/** Matches no password, and takes as long to check as a real hash. */
const DECOY_HASH = `$argon2id$v=19$m=${cost.memoryCost},t=${cost.timeCost},p=${cost.parallelism}$${unpadded(16)}$${unpadded(32)}`;

export async function hashPassword(password: string): Promise<string> {
  const plain = checked(passwordInput, password, PASSWORD_RULE);
  return inTurn(() => hash(plain, cost));
}

export async function passwordMatches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (inTurn.pendingCount >= MOST_WAITING) {
    throw new ApiProblem('busy', { retryAfterSeconds: 5 });
  }
  // Hashes stored by 0.1.0 are of the password with its spaces and digits as typed.
  const forms = new Set([plainPassword(password), password.normalize('NFKC')]);
  for (const form of forms) {
    if (await inTurn(() => verify(passwordHash ?? DECOY_HASH, form))) {
      return true;
    }
  }
  return false;
}

/** About 79 bits, in groups, without the characters that are misread on paper. */
export function generatePassword(): string {
  const alphabet = 'abcdefghjkmnpqrstuvwxyz23456789';
  const group = (): string =>
    Array.from({ length: 4 }, () => alphabet[randomInt(alphabet.length)]).join(
      '',
    );
  return Array.from({ length: 4 }, group).join('-');
}
