import type { ReactElement } from 'react';
import { Page } from '../../../pages/components/Page';
import type { Part } from '../part';
import { Gallery } from './Gallery';
import { Masthead } from './Masthead';
import { People } from './People';
import { Sparks } from './Sparks';

/** Where the memories' sheets go in the rendered page. */
export const SHEETS_PLACE = '<template></template>';

interface ArchivePageProps {
  /** With its memories newest first. */
  part: Part;
  css: string;
  script: string;
}

export function ArchivePage({ part, css, script }: ArchivePageProps): ReactElement {
  return (
    <Page title={part.name.folder} className="archive">
      <style dangerouslySetInnerHTML={{ __html: css }} />
      <div className="overview">
        <Masthead part={part} />
        <Gallery part={part} />
        {part.sparks.length > 0 && <Sparks part={part} />}
        {part.people.length > 0 && <People people={part.people} />}
      </div>
      <template />
      <script dangerouslySetInnerHTML={{ __html: script }} />
    </Page>
  );
}
