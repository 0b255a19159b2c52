import type { Person } from '@domain/records/person';
import { initials } from '@domain/text';
import type { ReactElement } from 'react';
import { fileNames } from '../part';

export function People({ people }: { people: Person[] }): ReactElement {
  return (
    <section id="people">
      <h2>People</h2>
      <ul className="persons">
        {people.map(({ id, name, relationship, email, phone }) => (
          <li key={id} className="sender">
            <span className="avatar" aria-hidden>
              {initials(name)}
            </span>
            <p>
              <strong>
                <bdi>{name}</bdi>
              </strong>
              <small>{[relationship, email, phone].filter(Boolean).join(' · ')}</small>
            </p>
          </li>
        ))}
      </ul>
      <p className="facts">
        To add them to an address book, open <a href={fileNames.people}>{fileNames.people}</a>.
      </p>
    </section>
  );
}
