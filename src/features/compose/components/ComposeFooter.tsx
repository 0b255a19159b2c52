import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { DoubleTapShield } from '@/components/DoubleTapShield';
import { FieldError } from '@/components/FieldError';
import { Notice } from '@/components/Notice';
import type { MemoryView } from '@/data/memories/memoryView';
import type { Compose } from '../hooks/useCompose';
import { Outcome } from './Outcome';

export function ComposeFooter({
  memory,
  compose: { when, routes, sendable, finish, keepAsDraft, problem },
}: {
  memory: MemoryView;
  compose: Compose;
}): ReactElement {
  const focused = useIsFocused();
  if (keepAsDraft && focused) {
    return (
      <>
        <Notice
          message={`This memory was ${memory.status} while you were editing, so it can no longer be changed.`}
        />
        <Button
          label="Keep as a new draft"
          busy={keepAsDraft.busy}
          onPress={() => void keepAsDraft.run()}
        />
      </>
    );
  }
  return (
    <>
      {sendable ? (
        <Outcome when={when} routes={routes} problem={problem} />
      ) : (
        <FieldError message={problem} />
      )}
      <View>
        <Button
          label={sendable && when.fields.mode === 'now' ? 'Send' : 'Save'}
          busy={finish.busy}
          onPress={() => void finish.run(sendable ? 'chosen' : 'draft')}
        />
        {focused && <DoubleTapShield />}
      </View>
    </>
  );
}
