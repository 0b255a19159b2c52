import { linkTo } from '@domain/links';
import { currentExport, type ExportJob } from '@domain/records/exportJob';
import { useCapabilities } from '@/data/server/useCapabilities';
import { useLiveRecords } from '@/data/sync/liveRecords';
import { useNow } from '@/lib/useNow';

export interface LiveExport {
  /** Null where there is none, and undefined until the server has been heard from. */
  job: ExportJob | null | undefined;
  link: string | null;
  failed: boolean;
  retry: () => void;
}

export function useExportJob(): LiveExport {
  const { data, failed, retry } = useLiveRecords('exportJobs');
  const { pagesUrl } = useCapabilities();
  const now = useNow();
  const job = data && currentExport(data, now);
  const link = job?.token && pagesUrl ? linkTo(pagesUrl, 'export', job.token) : null;
  return { job, link, failed, retry };
}
