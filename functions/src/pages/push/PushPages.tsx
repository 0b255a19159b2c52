import { APP_SCHEME } from '@domain/links';
import type { ReactElement } from 'react';
import { LinkButton, PostButton } from '../components/Button';
import { MessagePage } from '../components/MessagePage';

interface PushPageProps {
  senderName: string;
  path: string;
}

export function OfferPage({
  senderName,
  path,
  token,
}: PushPageProps & { token: string }): ReactElement {
  return (
    <MessagePage icon="bell" title="Hear of memories in the app">
      <p>
        If Tillthen is on this phone, it can tell you when <bdi>{senderName}</bdi> sends something.
        You never need it to open a memory.
      </p>
      <LinkButton href={`${APP_SCHEME}://link/${token}`}>Open the app</LinkButton>
      <LinkButton href={path} outlined>
        Back to the memory
      </LinkButton>
    </MessagePage>
  );
}

export function CodePage({
  senderName,
  path,
  problem,
}: PushPageProps & { problem: string | null }): ReactElement {
  return (
    <MessagePage icon="bell" title="Is this your app?">
      <p>
        Your memories from <bdi>{senderName}</bdi> will go to the app that shows the code. Type only
        a code that you see on your own phone, never one that someone gave you.
      </p>
      <form method="post" action={path}>
        <label className="field-label" htmlFor="code">
          The code in your app
        </label>
        <input
          id="code"
          name="code"
          className="field code"
          inputMode="numeric"
          autoComplete="off"
          aria-invalid={problem !== null}
          aria-describedby="problem"
        />
        <p id="problem" className="problem" role="alert">
          {problem}
        </p>
        <button className="button">Link my app</button>
      </form>
    </MessagePage>
  );
}

export function LinkedPage({ senderName, path }: PushPageProps): ReactElement {
  return (
    <MessagePage icon="check" title="Your app is linked">
      <p>
        It will tell you when <bdi>{senderName}</bdi> sends something.
      </p>
      <PostButton action={`${path}/unlink`} outlined>
        Unlink the app
      </PostButton>
    </MessagePage>
  );
}

export function UnlinkedPage({ senderName }: { senderName: string }): ReactElement {
  return (
    <MessagePage icon="mail" title="The app is not linked">
      <p>
        Memories from <bdi>{senderName}</bdi> reach you as they did before. To link the app, start
        again from a memory’s page.
      </p>
    </MessagePage>
  );
}
