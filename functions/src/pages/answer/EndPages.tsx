import { DAY, limits } from '@domain/limits';
import { firstName } from '@domain/text';
import type { ReactElement } from 'react';
import { MessagePage } from '../components/MessagePage';
import type { Ending } from './invitation';

export function SentPage({ askerName }: { askerName: string }): ReactElement {
  return (
    <MessagePage icon="check" title="Sent">
      <p>
        Thank you. <bdi>{firstName(askerName)}</bdi> has your answer, and you can close this page.
      </p>
    </MessagePage>
  );
}

interface EndedPageProps {
  ending: Ending;
  askerName: string;
  /** Words that came too late, shown so that they are not lost. */
  typed: string;
}

export function EndedPage({ ending, askerName, typed }: EndedPageProps): ReactElement {
  const asker = <bdi>{firstName(askerName)}</bdi>;
  const endings = {
    answered: {
      icon: 'check',
      title: 'You have already answered',
      words: <>Thank you. {asker} has your answer.</>,
    },
    expired: {
      icon: 'clock',
      title: 'This question has expired',
      words: (
        <>
          It was open for {limits.inviteLifeMs / DAY} days. If you would still like to answer,{' '}
          {asker} can ask you again.
        </>
      ),
    },
    closed: {
      icon: 'leaf',
      title: 'This question is closed',
      words: <>{asker} is no longer collecting answers to it. Thank you for coming.</>,
    },
  } as const;
  const { icon, title, words } = endings[ending];
  return (
    <MessagePage icon={icon} title={title}>
      <p>{words}</p>
      {typed.trim() && (
        <>
          <label className="field-label" htmlFor="typed">
            These words did not go. You can copy them.
          </label>
          <textarea
            id="typed"
            className="field"
            dir="auto"
            rows={6}
            defaultValue={typed}
            readOnly
          />
        </>
      )}
    </MessagePage>
  );
}
