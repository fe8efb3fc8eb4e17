import ipaddr from 'ipaddr.js';

/** Returns an IPv4 address itself, and the /64 prefix of an IPv6 address: one host controls it all. */
export function getClientNetwork(ipAddress: string): string {
  if (!ipaddr.IPv6.isValid(ipAddress)) return ipAddress;
  const address = ipaddr.IPv6.parse(ipAddress);
  if (address.isIPv4MappedAddress()) return address.toIPv4Address().toString();
  return ipaddr.IPv6.networkAddressFromCIDR(`${ipAddress}/64`).toString();
}
