import { useEffect } from 'react';

import { tidyWorkFiles } from '../data/backupJobs';
import { keepCloudCopy } from '../data/cloudCopy';

export function BackupService(): null {
  useEffect(() => void tidyWorkFiles(), []);
  useEffect(keepCloudCopy, []);
  return null;
}
