import { initials } from '@domain/text';
import type { CSSProperties, ReactElement } from 'react';
import type { Message } from './message';
import { dark, fonts, light } from './tokens';

interface Props {
  message: Message;
  stopUrl: string | null;
}

export function stopLabel({ sender }: Message): string {
  return `Stop messages from ${sender?.name ?? 'this sender'}`;
}

function titleSize({ sender, title: { length } }: Message): number {
  return sender && length <= 30 ? 40 : length <= 90 ? 32 : 25;
}

export function MailDocument({ message, stopUrl }: Props): ReactElement {
  const { sender, subject, title, paragraphs, detail, milestone, button, hint } = message;
  return (
    <html lang="en">
      <head>
        <meta charSet="utf-8" />
        <meta name="viewport" content="width=device-width,initial-scale=1" />
        <meta name="color-scheme" content="light dark" />
        <meta name="format-detection" content="telephone=no,date=no,address=no,email=no" />
        <title>{subject}</title>
        <style>{darkStyles}</style>
      </head>
      <body className="page" style={styles.body}>
        <table role="presentation" width="100%" className="page" style={styles.page}>
          <tbody>
            <tr>
              <td align="center" style={styles.cell}>
                <div role="main" style={styles.column}>
                  {sender && (
                    <>
                      <div aria-hidden style={styles.avatar}>
                        {initials(sender.name)}
                      </div>
                      <p className="quiet" style={styles.label}>
                        {sender.label}
                      </p>
                    </>
                  )}
                  <h1 dir="auto" style={{ ...styles.title, fontSize: titleSize(message) }}>
                    {title}
                  </h1>
                  {paragraphs.map((paragraph, index) => (
                    <p key={index} style={styles.paragraph}>
                      {paragraph}
                    </p>
                  ))}
                  {detail && (
                    <p className="quiet" style={styles.detail}>
                      {detail}
                    </p>
                  )}
                  {milestone && (
                    <p className="quiet" style={styles.detail}>
                      Kept for <i style={styles.accent}>{milestone}</i>
                    </p>
                  )}
                  {button && (
                    <a href={button.url} className="button" style={styles.button}>
                      {button.label}
                    </a>
                  )}
                  {hint && (
                    <p className="quiet" style={styles.hint}>
                      {hint}
                    </p>
                  )}
                  <div className="quiet" style={styles.footer}>
                    <p style={styles.wordmark}>
                      <b>Till</b>
                      <i style={styles.accent}>then</i>
                    </p>
                    {stopUrl && (
                      <a href={stopUrl} className="quiet" style={styles.stop}>
                        {stopLabel(message)}
                      </a>
                    )}
                  </div>
                </div>
              </td>
            </tr>
          </tbody>
        </table>
      </body>
    </html>
  );
}

// Light is inline, since some mail apps drop style sheets. Dark has to outrank it.
const darkStyles = `@media (prefers-color-scheme:dark){
.page{background:${dark.page}!important;color:${dark.ink}!important}
.quiet{color:${dark.quiet}!important;border-color:${dark.hairline}!important}
.button{background:${dark.ink}!important;color:${dark.onInk}!important}}`;

const styles = {
  body: { margin: 0, background: light.page },
  page: { tableLayout: 'fixed', background: light.page, color: light.ink },
  cell: { padding: '56px 24px 32px', fontFamily: fonts.sans, lineHeight: 1.5 },
  column: { maxWidth: 440, textAlign: 'center', wordWrap: 'break-word', textWrap: 'balance' },
  avatar: {
    width: 56,
    margin: '0 auto 16px',
    borderRadius: 28,
    background: light.avatar,
    color: light.onAvatar,
    fontSize: 20,
    fontWeight: 600,
    lineHeight: '56px',
  },
  label: {
    margin: '0 0 12px',
    color: light.quiet,
    fontSize: 13,
    fontWeight: 600,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  title: {
    margin: 0,
    fontFamily: fonts.serif,
    fontWeight: 400,
    lineHeight: 1.15,
    whiteSpace: 'pre-line',
  },
  paragraph: { margin: '18px 0 4px', fontSize: 18 },
  detail: { margin: 0, color: light.quiet, fontSize: 16 },
  button: {
    display: 'block',
    maxWidth: 290,
    margin: '32px auto 0',
    padding: '15px 24px',
    borderRadius: 27,
    background: light.ink,
    color: light.onInk,
    fontSize: 18,
    fontWeight: 600,
    lineHeight: '24px',
    textDecoration: 'none',
  },
  hint: { maxWidth: 338, margin: '14px auto 0', color: light.quiet, fontSize: 14 },
  footer: {
    marginTop: 48,
    paddingTop: 24,
    borderTop: `1px solid ${light.hairline}`,
    color: light.quiet,
  },
  wordmark: { margin: 0, fontSize: 17 },
  accent: { fontFamily: fonts.serif, fontSize: 18 },
  stop: { display: 'block', padding: '12px 0', color: light.quiet, fontSize: 14 },
} satisfies Record<string, CSSProperties>;
