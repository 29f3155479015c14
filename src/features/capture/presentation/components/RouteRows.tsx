import type { ReactElement } from 'react';

import type { IconName } from '@/components/Icon';
import { FailureNotice, Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { useLocale } from '@/src/infrastructure/localization/locale';

import type { CaptureRoute, CaptureRoutes } from '../useCaptureRoutes';

const ICONS: Record<CaptureRoute, IconName> = {
  camera: 'photo-camera',
  scan: 'document-scanner',
  photo: 'photo-library',
  pdf: 'picture-as-pdf',
};

type Props = { routes: CaptureRoutes; offered?: readonly CaptureRoute[] };

export function RouteRows({ routes, offered = ['camera', 'scan', 'photo', 'pdf'] }: Props): ReactElement {
  const { t } = useLocale();
  return (
    <>
      <FailureNotice code={routes.failure} />
      {routes.importing && <Notice icon="hourglass-empty" text={t('capture.adding')} />}
      {offered.map((route) => (
        <Row
          key={route}
          look="sheet"
          icon={ICONS[route]}
          title={t(`capture.routes.${route}.title`)}
          description={t(`capture.routes.${route}.text`)}
          onPress={() => routes.start(route)}
        />
      ))}
    </>
  );
}
