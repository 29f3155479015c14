export const merchants = { outside: { noApp: 'No app on this device can open this', copy: 'Copy' } };
