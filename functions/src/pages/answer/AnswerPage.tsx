import { firstName } from '@domain/text';
import type { ReactElement } from 'react';
import { Page, type FooterLink } from '../components/Page';
import { SenderLine } from '../components/SenderLine';
import { Title } from '../components/Words';
import { Attaching } from './Attaching';
import type { Invitation } from './invitation';

interface AnswerPageProps {
  invitation: Invitation;
  takesFiles: boolean;
  links: FooterLink[];
  /** What a browser without scripts sent, and why it was refused. */
  typed: string;
  problem?: string;
}

export function AnswerPage({
  invitation,
  takesFiles,
  links,
  typed,
  problem,
}: AnswerPageProps): ReactElement {
  const { invite, spark, asker, path } = invitation;
  return (
    <Page title="A question for you" className="answer" script="answer" links={links} personal>
      <SenderLine name={asker.name} photoUrl={asker.photoKey && `${path}/sender`}>
        <bdi>{asker.name}</bdi> asks
      </SenderLine>
      <Title text={spark.prompt} />
      <form method="post" action={path} data-invite={invite.id}>
        <textarea
          name="text"
          className="field"
          dir="auto"
          aria-label="Your answer"
          aria-describedby="problem"
          placeholder="Write as much or as little as you like"
          defaultValue={typed}
        />
        <p className="caption count" hidden />
        {takesFiles && (
          <>
            <Attaching />
            <noscript>
              <p className="caption">
                To send a recording or a file, turn on JavaScript in this browser.
              </p>
            </noscript>
          </>
        )}
        <p id="problem" className="problem" role="alert">
          {problem}
        </p>
        <button className="button send">Send</button>
        <progress aria-label="Sent so far" hidden />
        <p className="status" role="status" />
        <button type="button" className="plain cancel" hidden>
          Cancel
        </button>
        <p className="caption">
          Your answer goes to <bdi>{firstName(asker.name)}</bdi>, who can keep it and pass it on.
        </p>
      </form>
    </Page>
  );
}
