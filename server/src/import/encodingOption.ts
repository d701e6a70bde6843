import { InvalidArgumentError, Option } from 'commander';

function knownEncoding(name: string): string {
  try {
    return new TextDecoder(name).encoding;
  } catch {
    throw new InvalidArgumentError(
      'Use a name such as utf-8, utf-16le or windows-1256.',
    );
  }
}

export function encodingOption(): Option {
  return new Option('--encoding <name>', 'such as windows-1256').argParser(
    knownEncoding,
  );
}
