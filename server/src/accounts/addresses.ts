import type { FastifyRequest } from 'fastify';
import ipaddr from 'ipaddr.js';

function withoutPort(address: string): string {
  return ipaddr.isValid(address)
    ? address
    : address.replace(/:\d+$/, '').replace(/^\[(.*)\]$/, '$1');
}

/** Some proxies forward `address:port`, which would make each connection a new address, and no proxy a trusted one. */
export async function dropForwardedPorts({
  raw,
}: FastifyRequest): Promise<void> {
  raw.headers['x-forwarded-for'] &&= String(raw.headers['x-forwarded-for'])
    .split(',')
    .map(address => withoutPort(address.trim()))
    .join();
}

/** One IPv6 subscriber holds a whole /64, and could guess from a new address each time. */
export function subscriberOf(address: string): string {
  if (!ipaddr.isValid(address)) {
    return address;
  }
  const parsed = ipaddr.process(address);
  return 'parts' in parsed ? parsed.parts.slice(0, 4).join() : String(parsed);
}
