import { InvalidArgumentError, Option } from 'commander';
import type { Command } from 'commander';
import { parseList } from '../cli/parseList';

export interface ListenOptions {
  host: string;
  port: number;
  tlsCert?: string;
  tlsKey?: string;
  trustProxy?: string[];
  logLevel: string;
}

/** Node takes an empty host, as an unset shell variable gives, for every address. */
function parseHost(text: string): string {
  if (!text.trim()) {
    throw new InvalidArgumentError(
      'Give an address: 127.0.0.1 for this machine alone, or 0.0.0.0 for all.',
    );
  }
  return text;
}

function parsePort(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535) {
    throw new InvalidArgumentError('A port is a number from 0 to 65535.');
  }
  return Number(text);
}

export function addListenOptions(command: Command, logLevel = 'info'): Command {
  return command
    .option(
      '--host <address>',
      'the address to listen on',
      parseHost,
      '127.0.0.1',
    )
    .option('--port <number>', 'the port; 0 takes a free one', parsePort, 8080)
    .option('--tls-cert <file>', 'serve HTTPS with this PEM certificate chain')
    .option('--tls-key <file>', "the certificate's PEM private key")
    .option(
      '--trust-proxy <addresses>',
      'believe X-Forwarded-For from these addresses or ranges, with commas between',
      parseList,
    )
    .addOption(
      new Option('--log-level <level>', 'the least that is logged')
        .choices(['debug', 'info', 'warn', 'error'])
        .default(logLevel),
    );
}
