import { useRef, type ReactElement } from 'react';
import { Row, type RowProps } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { DarkSurface } from '@/lib/theme';
import { type TestLogin, useLoginSheet } from './testLogins';

const logins: (RowProps & { login: TestLogin })[] = [
  { login: 'sample', title: 'Sample account', icon: 'albums-outline' },
  { login: 'new', title: 'New account', icon: 'person-add-outline' },
  { login: 'fail', title: 'Fail sign-in', icon: 'alert-circle-outline' },
  { login: 'cancel', title: 'Cancel', icon: 'close-outline', divider: false },
];

export function TestLoginSheet(): ReactElement {
  const { visible, choose } = useLoginSheet();
  const chosen = useRef<TestLogin>('cancel');

  function close(login: TestLogin): void {
    chosen.current = login;
    useLoginSheet.setState({ visible: false });
  }

  return (
    <DarkSurface>
      <Sheet
        title="Test logins"
        visible={visible}
        onClose={() => visible && close('cancel')}
        onClosed={() => choose(chosen.current)}
      >
        {logins.map(({ login, ...row }) => (
          <Row key={login} {...row} chevron={false} onPress={() => close(login)} />
        ))}
      </Sheet>
    </DarkSurface>
  );
}
