import { createContext, use, type ReactElement, type ReactNode } from 'react';
import type { PageAssets, ScriptName } from '../assets';
import { Icon } from './Icon';

export const AssetsContext = createContext<Partial<PageAssets>>({});

export interface FooterLink {
  href: string;
  label: string;
}

interface PageProps {
  /** Chat previews and browser history show it, so it must say nothing private. */
  title: string;
  className: string;
  script?: ScriptName;
  /** Adds "This page is only for you." */
  personal?: boolean;
  links?: FooterLink[];
  children: ReactNode;
}

export function Page({
  title,
  className,
  script,
  personal,
  links = [],
  children,
}: PageProps): ReactElement {
  const { css = '', answerCss = '', scripts } = use(AssetsContext);
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <meta name="format-detection" content="telephone=no" />
        <meta property="og:title" content={title} />
        <meta name="description" property="og:description" content="A private page on Tillthen." />
        <title>{title}</title>
        <link rel="icon" href="data:," />
        <style dangerouslySetInnerHTML={{ __html: css }} />
        {script === 'answer' && <style dangerouslySetInnerHTML={{ __html: answerCss }} />}
      </head>
      <body>
        <main className={className}>{children}</main>
        <footer>
          {personal && (
            <p className="private">
              <Icon name="lock" />
              This page is only for you.
            </p>
          )}
          <p className="wordmark">
            Till<i>then</i>
          </p>
          {links.map(({ href, label }) => (
            <a key={href} href={href}>
              {label}
            </a>
          ))}
        </footer>
        {script && scripts && <script dangerouslySetInnerHTML={{ __html: scripts[script] }} />}
      </body>
    </html>
  );
}
