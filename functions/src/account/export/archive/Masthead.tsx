import { formatLongDate } from '@domain/format';
import { missingTitle } from '@domain/records/exportJob';
import { plural } from '@domain/text';
import type { ReactElement } from 'react';
import { SenderLine } from '../../../pages/components/SenderLine';
import { fileNames, type Part } from '../part';
import { hrefOf } from './addresses';

function OtherParts({ part }: { part: Part }): ReactElement {
  return (
    <details className="aside">
      <summary>
        Part {part.index + 1} of {part.names.length}
      </summary>
      <p className="quiet">Unpack the parts side by side, and these links lead to the others.</p>
      <ol className="parts">
        {part.names.map(({ folder, period }, index) => (
          <li key={folder}>
            <a href={index === part.index ? undefined : hrefOf(`../${folder}/${fileNames.index}`)}>
              <strong>Part {index + 1}</strong> <span className="quiet">{period ?? 'Records'}</span>
            </a>
          </li>
        ))}
      </ol>
    </details>
  );
}

export function Masthead({ part }: { part: Part }): ReactElement {
  const { name, timeZone, photoFile } = part.owner;
  const count = plural(part.memories.length, 'memory', 'memories');
  return (
    <header className="masthead">
      {name && (
        <SenderLine name={name} photoUrl={photoFile && hrefOf(photoFile)}>
          <bdi>{name}</bdi>
        </SenderLine>
      )}
      <h1>
        Everything you <i>kept</i>
      </h1>
      <div className="facts">
        <p>{[count, part.name.period].filter(Boolean).join(' · ')}</p>
        <p>Saved on {formatLongDate(part.madeAt, timeZone)}</p>
      </div>
      {part.names.length > 1 && <OtherParts part={part} />}
      {part.missing.length > 0 && (
        <details className="aside">
          <summary className="lacking">
            {missingTitle({ missingCount: part.missing.length })}
          </summary>
          {part.missing.map((line, index) => (
            <p key={index}>{line}</p>
          ))}
        </details>
      )}
    </header>
  );
}
