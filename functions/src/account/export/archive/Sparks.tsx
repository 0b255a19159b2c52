import type { ReactElement } from 'react';
import { Prose } from '../../../pages/components/Words';
import type { Part } from '../part';
import { askedLine } from '../planSparks';
import { sheetIdOf } from './addresses';

export function Sparks({ part }: { part: Part }): ReactElement {
  const here = new Set(part.memories.map(({ memory }) => memory.id));
  return (
    <section id="sparks">
      <h2>Sparks</h2>
      <div className="panels">
        {part.sparks.map((spark, index) => (
          <article key={index} className="panel">
            <h3 dir="auto">{spark.prompt}</h3>
            <p className="facts">{askedLine(spark, part.owner.timeZone)}</p>
            {spark.answers.map(({ name, text, file, memoryId }, place) => (
              <div key={place} className="reply">
                <p className="eyebrow">
                  <bdi>{name}</bdi> answered
                </p>
                {text && <Prose className="said" text={text} />}
                {file &&
                  (memoryId && here.has(memoryId) ? (
                    <a href={`#${sheetIdOf(memoryId)}`}>Open the answer</a>
                  ) : (
                    <p className="facts">In a later part, as {file}</p>
                  ))}
              </div>
            ))}
          </article>
        ))}
      </div>
    </section>
  );
}
