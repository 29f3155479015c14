import type { ReactElement } from 'react';

import { BackupSection } from '@/src/features/backup/presentation';
import { CsvExportScreen } from '@/src/features/export/presentation/screens/CsvExportScreen';

export default function Export(): ReactElement {
  return (
    <CsvExportScreen>
      <BackupSection />
    </CsvExportScreen>
  );
}
