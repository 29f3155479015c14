export const merchants = {
  outside: { noApp: 'Keine App auf diesem Gerät kann das öffnen', copy: 'Kopieren' },
};
