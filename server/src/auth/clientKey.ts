import ipaddr from 'ipaddr.js';

/** Identifies a client for rate limits: its IPv4 address, or its IPv6 /64 prefix, within which it chooses addresses freely. */
export function getClientKey(ipAddress: string): string {
  if (!ipaddr.isValid(ipAddress)) {
    return ipAddress;
  }
  return ipaddr.process(ipAddress).toByteArray().slice(0, 8).join('.');
}
