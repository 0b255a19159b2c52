import type { ReactElement, ReactNode } from 'react';
import { Icon, type IconName } from './Icon';
import { Page } from './Page';

interface MessagePageProps {
  icon: IconName;
  /** Also the browser's title, so it must say nothing private. */
  title: string;
  /** Stands in for the title on the page itself, where it may name someone. */
  heading?: ReactNode;
  /** Paragraphs, then any buttons. */
  children?: ReactNode;
}

export function MessagePage({ icon, title, heading, children }: MessagePageProps): ReactElement {
  return (
    <Page title={title} className="message">
      <div className="emblem">
        <Icon name={icon} />
      </div>
      <h1>{heading ?? title}</h1>
      {children}
    </Page>
  );
}
