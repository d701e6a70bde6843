const ERROR_NAME = /^\w*Error$/;
const ERROR_CODE = /^(E|ERR_|SQLITE_)[A-Z_]+$/;
const STACK_FRAME = /^ +at .*:\d+:\d+\)?$/;

function ifMatching(pattern: RegExp, value: unknown): string | undefined {
  return typeof value === 'string' && pattern.test(value) ? value : undefined;
}

/**
 * A copy that keeps only the error's type, code and stack frames. Any message
 * may quote a note, a report or a token, so none is kept.
 */
export function withoutText(thrown: unknown): Error {
  if (!(thrown instanceof Error)) {
    return new Error(`Thrown ${typeof thrown}`);
  }
  const name = ifMatching(ERROR_NAME, thrown.name) ?? 'Error';
  const code = 'code' in thrown && ifMatching(ERROR_CODE, thrown.code);
  const frames = (thrown.stack ?? '')
    .replace(thrown.message, '')
    .split('\n')
    .filter(line => STACK_FRAME.test(line));

  const copy = new Error(code ? `${name} ${code}` : name);
  copy.stack = [`Error: ${copy.message}`, ...frames].join('\n');
  return copy;
}
