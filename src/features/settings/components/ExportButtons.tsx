import type { ReactElement } from 'react';
import { Button } from '@/components/Button';
import type { Export } from '../hooks/useExport';

export function ExportButtons({ job, link, asking, ask, replace, download }: Export): ReactElement {
  if (job?.status !== 'ready') {
    const label = job?.status === 'failed' ? 'Try again' : 'Request export';
    return <Button label={label} busy={asking} onPress={ask} />;
  }
  return (
    <>
      <Button label="Download" icon="download-outline" disabled={!link} onPress={download} />
      <Button label="Make a new export" variant="quiet" busy={asking} onPress={replace} />
    </>
  );
}
