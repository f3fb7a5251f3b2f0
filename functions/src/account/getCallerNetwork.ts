import type { IncomingHttpHeaders } from 'node:http';
import { isIPv6 } from 'node:net';

const IPV6_GROUP_COUNT = 8;
const IPV6_PREFIX_GROUP_COUNT = 4;

function getIpv6Prefix(address: string): string {
  const [head = [], tail = []] = address.split('::').map((part) => part.split(':').filter(Boolean));
  const omittedGroups = Array<string>(IPV6_GROUP_COUNT - head.length - tail.length).fill('0');
  return [...head, ...omittedGroups, ...tail].slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}

/**
 * Identifies a caller for rate limits: its IPv4 address, or the /64 that an IPv6 subscriber
 * controls. Google's front end appends the peer's address to `X-Forwarded-For`. Earlier entries,
 * and Express's `request.ip`, are whatever the caller sent.
 */
export function getCallerNetwork(headers: IncomingHttpHeaders): string {
  const entries = String(headers['x-forwarded-for'] ?? '').split(',');
  const address = (entries.at(-1) ?? '').trim().replace(/^::ffff:/, '');
  return isIPv6(address) ? getIpv6Prefix(address) : address;
}
