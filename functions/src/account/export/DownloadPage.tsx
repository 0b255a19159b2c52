import { formatBytes } from '@domain/format';
import { missingLines, missingTitle, type ExportJob } from '@domain/records/exportJob';
import { Fragment, type ReactElement } from 'react';
import { LinkButton } from '../../pages/components/Button';
import { MessagePage } from '../../pages/components/MessagePage';
import { lastDayLine } from '../../pages/memory/wording';
import { fileNames } from './part';

interface DownloadPageProps {
  job: ExportJob;
  /** The page's own path. Its zips are under it, by number. */
  path: string;
  timeZone: string;
}

export function DownloadPage({ job, path, timeZone }: DownloadPageProps): ReactElement {
  const several = job.zips.length > 1;
  return (
    <MessagePage icon="keep" title="Your export is ready">
      <p>
        {several
          ? `It comes in ${job.zips.length} parts. Download them all, unpack them side by side`
          : 'Download it, unpack it'}
        , and open {fileNames.index}. It plays without a connection, and without Tillthen.
      </p>
      {job.zips.map(({ key, period, sizeBytes }, index) => (
        <Fragment key={key}>
          <LinkButton href={`${path}/${index + 1}.zip`} icon="keep" outlined={several}>
            {several ? `Download part ${index + 1}` : 'Download'}
          </LinkButton>
          <p className="caption">{[period, formatBytes(sizeBytes)].filter(Boolean).join(' · ')}</p>
        </Fragment>
      ))}
      {job.missingCount > 0 && (
        <div>
          <p className="problem">{missingTitle(job)}</p>
          {missingLines(job).map((line, index) => (
            <p key={index} className="caption">
              {line}
            </p>
          ))}
        </div>
      )}
      {job.expiresAt !== null && <p className="caption">{lastDayLine(job.expiresAt, timeZone)}</p>}
    </MessagePage>
  );
}

/** The same for an export that expired, was replaced, was deleted or never was. */
export function ExportGonePage(): ReactElement {
  return (
    <MessagePage icon="leaf" title="This export is no longer available">
      <p>To make a new one, open Settings in Tillthen and choose Export everything.</p>
    </MessagePage>
  );
}
