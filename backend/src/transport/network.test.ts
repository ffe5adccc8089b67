import { expect, test } from 'vitest'
import { networkOf } from './network'

const PEER = '192.0.2.1'

test.each([
  ['203.0.113.9', 0, PEER],
  ['203.0.113.9', 1, '203.0.113.9'],
  ['198.51.100.1, 203.0.113.9', 1, '203.0.113.9'],
  ['made up, 198.51.100.1, 203.0.113.9', 2, '198.51.100.1'],
  ['203.0.113.9:51234', 1, '203.0.113.9'],
  ['[::ffff:203.0.113.9]:443', 1, '203.0.113.9'],
  ['not:an:address', 1, PEER],
  ['', 1, PEER],
])('X-Forwarded-For "%s" behind %i proxies names %s', (header, proxies, network) => {
  expect(networkOf(`::ffff:${PEER}`, header, proxies)).toBe(network)
})

test('IPv6 addresses under one /56 prefix are one network', () => {
  const [home, sameHome, neighbor] = [
    '2001:db8:0:100::1',
    '2001:DB8:0:1ff:a:b:c:d',
    '2001:db8:0:200::1',
  ].map((peer) => networkOf(peer, '', 0))
  expect(sameHome).toBe(home)
  expect(neighbor).not.toBe(home)
})
