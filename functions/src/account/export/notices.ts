import { formatBytes } from '@domain/format';
import { DAY, limits } from '@domain/limits';
import { linkTo } from '@domain/links';
import { exportBytes, missingLines, missingTitle, type ExportJob } from '@domain/records/exportJob';
import type { Transaction } from 'firebase-admin/firestore';
import { queueNotice } from '../../delivery/notices';
import type { Deps } from '../../lib/deps';

export function queueReadyNotice(
  deps: Deps,
  tx: Transaction,
  job: ExportJob & { token: string },
): Promise<string> {
  const zips = job.zips.length === 1 ? 'one zip file' : `${job.zips.length} zip files`;
  const paragraphs = [
    `Your memories, Sparks and people are gathered in ${zips}, ${formatBytes(exportBytes(job))} in all.`,
    job.missingCount > 0 && [`${missingTitle(job)}:`, ...missingLines(job)].join('\n'),
    `The link works for ${limits.exportLifeMs / DAY} days, and then this copy is erased. Anyone who has the link can download everything, so keep it to yourself.`,
  ];
  return queueNotice(
    deps,
    {
      ownerId: job.ownerId,
      key: `export-ready-${job.id}`,
      to: 'ownerEmail',
      title: 'Your export is ready',
      body: paragraphs.filter(Boolean).join('\n\n'),
      button: {
        label: 'Download your export',
        url: linkTo(deps.settings.pagesUrl, 'export', job.token),
      },
    },
    tx,
  );
}

export function queueFailedNotice(deps: Deps, tx: Transaction, job: ExportJob): Promise<string> {
  return queueNotice(
    deps,
    {
      ownerId: job.ownerId,
      key: `export-failed-${job.id}`,
      to: 'ownerEmail',
      title: 'Your export could not be made',
      body: 'Something went wrong on our side. Nothing was lost. To try again, open Settings in Tillthen and choose Export everything.',
    },
    tx,
  );
}
