import { randomBytes, randomInt } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import pLimit from 'p-limit';
import { ApiProblem } from '../problems';

const SHORTEST = 10;
const LONGEST = 256;
const MOST_WAITING = 1_000;

/** OWASP's first choice for Argon2id, which is the library's default variant. */
const cost = { memoryCost: 19_456, timeCost: 2, parallelism: 1 };

// Half of Node's four worker threads stay free for compression and files.
const inTurn = pLimit(2);

const unpadded = (bytes: number): string =>
  randomBytes(bytes).toString('base64').replaceAll('=', '');

/** Matches no password, and takes as long to check as a real hash. */
const DECOY_HASH = `$argon2id$v=19$m=${cost.memoryCost},t=${cost.timeCost},p=${cost.parallelism}$${unpadded(16)}$${unpadded(32)}`;

// Keyboards differ in how they compose the same Arabic or accented letter.
const normalised = (password: string): string => password.normalize('NFKC');

export async function hashPassword(password: string): Promise<string> {
  const { length } = [...password];
  if (length < SHORTEST || length > LONGEST) {
    throw new Error(
      `A password needs at least ${SHORTEST} characters, and at most ${LONGEST}.`,
    );
  }
  return inTurn(() => hash(normalised(password), cost));
}

export async function passwordMatches(
  passwordHash: string | null | undefined,
  password: string,
): Promise<boolean> {
  if (inTurn.pendingCount >= MOST_WAITING) {
    throw new ApiProblem('busy', { retryAfterSeconds: 5 });
  }
  return inTurn(() => verify(passwordHash ?? DECOY_HASH, normalised(password)));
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
