import type { ReactElement } from 'react';
import { PostButton } from '../components/Button';
import { MessagePage } from '../components/MessagePage';

interface StopPageProps {
  senderName: string;
  stopped: boolean;
  path: string;
}

export function StopPage({ senderName, stopped, path }: StopPageProps): ReactElement {
  const sender = <bdi>{senderName}</bdi>;
  if (stopped) {
    return (
      <MessagePage icon="check" title="Messages are stopped">
        <p>
          Tillthen will send you nothing more from {sender}. The links you already have still work.
        </p>
        <PostButton action={`${path}/undo`} outlined>
          Undo
        </PostButton>
      </MessagePage>
    );
  }
  return (
    <MessagePage icon="mail" title="Stop messages?" heading={<>Stop messages from {sender}?</>}>
      <p>
        No more memories or questions from them will reach you, even those being kept for a later
        day. They will see that you asked, and you can undo it.
      </p>
      <PostButton action={path}>Stop messages</PostButton>
    </MessagePage>
  );
}

export function ConfirmUndoPage(): ReactElement {
  return (
    <MessagePage icon="mail" title="One more step">
      <p>
        We have sent you a link to confirm, so that nobody else can turn your messages back on. Open
        it and tap Undo. If you asked in the last month, look for the message that we sent then.
      </p>
    </MessagePage>
  );
}

export function ResumedPage({ senderName }: { senderName: string }): ReactElement {
  return (
    <MessagePage icon="check" title="Messages are on again">
      <p>
        Memories and questions from <bdi>{senderName}</bdi> will reach you as before.
      </p>
    </MessagePage>
  );
}
