const IPV6_PREFIX_GROUP_COUNT = 4;

/**
 * Identifies the caller by its IPv4 address or its IPv6 /64 prefix. Google's front end appends the
 * address of the connection to `X-Forwarded-For`; the earlier entries come from the caller itself.
 */
export function getCallerNetwork(forwardedFor = ''): string {
  const address = forwardedFor.slice(forwardedFor.lastIndexOf(',') + 1).trim();
  return address.replace(/::.*/, '').split(':').slice(0, IPV6_PREFIX_GROUP_COUNT).join(':');
}
