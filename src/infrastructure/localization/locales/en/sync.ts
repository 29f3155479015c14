export const sync = {
  title: 'Sync',
  switch: 'Private cloud sync',
  serverAndStatus: 'Server and status',
  about: 'Keeps your receipts the same on your phone and tablet, through a server that you run yourself.',
  address: 'Server address',
  addressHint: 'Such as sync.example.org or 192.168.1.20:8787',
  code: 'Code',
  codeHint: 'The server prints one when it first starts. A connected device can show the next.',
  needsCode:
    'This device is not connected. Enter a code from a connected device, or print one on the server with: npm run server -- code',
  unencrypted:
    'This address is not encrypted. Anyone on the same network can read your receipts as they sync.',
  uploadsEverything: 'All receipts on this device are added to the account that the code belongs to.',
  connect: 'Connect',
  reconnect: 'Connect with a new code',
  now: 'Sync now',
  queued: 'Changes to send',
  showCode: 'Show a code for another device',
  codeUse: 'Enter it on the other device with the server address. It works once, for %{minutes} minutes.',
  done: 'Last synced: %{time}',
  lastGood: 'Last successful sync: %{time}',
  leftOver: {
    one: 'Synced, except for %{count} entry or file that could not be transferred.',
    other: 'Synced, except for %{count} entries or files that could not be transferred.',
  },
  status: {
    off: 'Off',
    running: 'Syncing…',
    unreachable: "The server can't be reached. Your changes are kept and will be sent later.",
    'signed-out': 'Sign in to your cloud account in system settings',
    'server-error': 'The server has a problem. Your changes are kept and will be sent later.',
    'app-outdated': 'The server is newer than this app. Update the app. Your changes are kept until then.',
    'server-outdated':
      'The server is older than this app. Update the server. Your changes are kept until then.',
  },
  account: {
    question: {
      one: 'Copy %{count} receipt to the account “%{account}”?',
      other: 'Copy %{count} receipts to the account “%{account}”?',
    },
    holds: {
      one: 'The code belongs to “%{account}”, which holds %{count} receipt.',
      other: 'The code belongs to “%{account}”, which holds %{count} receipts.',
    },
    consequence: 'Everyone who uses that account gets your receipts, and you get theirs.',
    confirm: 'Copy and connect',
  },
  notice: {
    stalled:
      'Sync has been failing for more than a day. Check that the server is running and that this device can reach it.',
    signedOut: 'Sync has stopped, because this device is no longer connected. Enter a new code.',
    enterCode: 'Enter a code',
    check: 'Check sync',
  },
  copies: {
    found: {
      one: '%{count} receipt was saved on two devices and is here twice.',
      other: '%{count} receipts were saved on two devices and are here twice.',
    },
    compare: 'Compare',
    title: 'The same file, saved twice',
    kept: 'Stays: %{receipt}',
    copy: 'Copy: %{receipt}',
    notes: "The copy's notes are added to the one that stays.",
    drop: 'Drop the copy',
    keepBoth: 'Keep both',
  },
  errors: {
    invalid: 'Enter an address such as sync.example.org or 192.168.1.20:8787.',
    'needs-https': 'Outside your local network, the address must start with https://.',
    unreachable: 'Nothing answers at this address. Check it, and your connection.',
    'server-error': 'Something answers at this address, but not as a working sync server.',
    'no-code': 'Enter the code.',
    'wrong-code': 'This code is wrong, used or expired.',
    'too-many-tries': 'Too many tries. Wait a minute, then try again.',
    'no-new-code': 'The server gave no code. Please try again.',
  },
};
