import { parseServerAddress } from './serverAddress';

test.each([
  ['sync.example.org', 'https://sync.example.org'],
  [' HTTPS://Sync.Example.org:443/ ', 'https://sync.example.org'],
  ['example.org:8443/receipts/?x=1#y', 'https://example.org:8443/receipts'],
  ['192.168.1.20:8787', 'http://192.168.1.20:8787'],
  ['https://192.168.1.20', 'https://192.168.1.20'],
  ['http://10.0.0.5', 'http://10.0.0.5'],
  ['http://172.31.0.5', 'http://172.31.0.5'],
  ['localhost:8787', 'http://localhost:8787'],
  ['NAS.local:8787', 'http://nas.local:8787'],
  ['[fd00::5]:8787', 'http://[fd00::5]:8787'],
  ['http://[::1]', 'http://[::1]'],
])('%s is %s', (typed, address) => {
  expect(parseServerAddress(typed)).toEqual({ address });
});

test.each([
  'http://example.org',
  'http://172.32.0.5',
  'http://192.168.1.20.example.org',
  'http://nas.local.example.org',
  'http://203.0.113.5',
  'http://3405803781',
  'http://[2001:db8::1]',
])('%s needs https', (typed) => {
  expect(parseServerAddress(typed)).toEqual({ problem: 'needs-https' });
});

test.each(['', 'my server', 'ftp://nas', 'http://', 'nas:port', 'http://nas.local@example.org'])(
  '"%s" is no address',
  (typed) => {
    expect(parseServerAddress(typed)).toEqual({ problem: 'invalid' });
  },
);
