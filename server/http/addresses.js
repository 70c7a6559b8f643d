import ipaddr from 'ipaddr.js';

/** What an address limit counts by. One IPv6 subscriber holds a whole /64, so that counts as one. */
export function networkOf(address = '') {
  if (!ipaddr.IPv6.isValid(address)) return address;
  const parsed = ipaddr.process(address);
  return parsed.kind() === 'ipv4' ? parsed.toString() : parsed.parts.slice(0, 4).join(':');
}
