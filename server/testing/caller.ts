import { create } from 'axios';

import { FORMAT } from '../../protocol/records';
import { hashOf } from './samples';

/** Plain HTTP calls, which resolve whatever the status. */
export function callerOf(target, token?) {
  const http = create({
    ...target,
    proxy: false,
    params: { format: FORMAT },
    validateStatus: null,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
  });
  return {
    http,
    join: (code) => http.post('/devices', { code, deviceName: 'Test phone' }),
    push: (...records) => http.post('/sync/push', { records }),
    upload: (bytes, sha256 = hashOf(bytes)) =>
      http.put(`/media/${sha256}`, bytes, { headers: { 'Content-Type': 'application/octet-stream' } }),
    download: (sha256) => http.get(`/media/${sha256}`, { responseType: 'arraybuffer' }),
    async pullAll(since = 0) {
      const changes = [];
      for (let more = true; more;) {
        const { data } = await http.get('/sync/pull', { params: { since: changes.at(-1)?.stamp ?? since } });
        changes.push(...data.changes);
        more = data.more;
      }
      return changes;
    },
  };
}
