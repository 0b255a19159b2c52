import { initials } from '@domain/text';
import type { ReactElement, ReactNode } from 'react';

interface SenderLineProps {
  name: string;
  photoUrl: string | null;
  children: ReactNode;
}

export function SenderLine({ name, photoUrl, children }: SenderLineProps): ReactElement {
  return (
    <div className="sender">
      {photoUrl ? (
        <img className="avatar" src={photoUrl} alt="" />
      ) : (
        <span className="avatar initials" aria-hidden>
          {initials(name)}
        </span>
      )}
      <p className="eyebrow">{children}</p>
    </div>
  );
}
