import { isIP } from 'node:net'
import {
  convertIPv4BinaryToString,
  convertIPv4MappedIPv6ToIPv4,
  convertIPv6ToBinary,
  isIPv4MappedIPv6,
} from 'hono/utils/ipaddr'

/** A home is commonly given all the addresses under a prefix of this length. */
const IPV6_PREFIX_BITS = 56n

/** Each proxy adds its caller at the header's end. Anything before those came from the client. */
function forwardedAddress(header: string, trustedProxies: number): string | undefined {
  if (trustedProxies === 0) return undefined
  const [entry = ''] = header.split(',').slice(-trustedProxies)
  // Some proxies add the port.
  const address = entry.trim().replace(/^(?:\[(.+)\]|([\d.]+))(?::\d+)?$/, '$1$2')
  return isIP(address) ? address : undefined
}

/** Names where a request comes from: an IPv4 address, or an IPv6 prefix. */
export function networkOf(peer: string, forwardedFor: string, trustedProxies: number): string {
  const address = forwardedAddress(forwardedFor, trustedProxies) ?? peer
  if (!address.includes(':')) return address
  const bits = convertIPv6ToBinary(address)
  return isIPv4MappedIPv6(bits)
    ? convertIPv4BinaryToString(convertIPv4MappedIPv6ToIPv4(bits))
    : (bits >> (128n - IPV6_PREFIX_BITS)).toString(16)
}
