import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Text } from 'react-native';
import { ConfirmHost } from './ConfirmHost';
import { ErrorBoundary } from './ErrorBoundary';
import { Overlay } from './Overlay';
import { useConfirm } from './useConfirm';

jest.mock('@expo/vector-icons/Ionicons', () => () => null);
jest.useFakeTimers();

const reportDismissal = () =>
  act(async () => screen.UNSAFE_getAllByType(Modal)[0].props.onDismiss());

describe('on iOS, an overlay waits for its sibling', () => {
  const pair = (open) => (
    <>
      {['first', 'second'].map((name) => (
        <Overlay key={name} label={name} visible={name === open} onRequestClose={() => {}}>
          <Text>{name}</Text>
        </Overlay>
      ))}
    </>
  );

  test.each([
    ['until that has left', reportDismissal],
    ['but not for ever', () => act(async () => jest.advanceTimersByTime(1000))],
  ])('%s', async (_name, leave) => {
    render(pair('first'));
    screen.rerender(pair('second'));
    expect(screen.queryByText('second')).toBeNull();
    await leave();
    expect(screen.getByText('second')).toBeOnTheScreen();
  });
});

describe('a confirmation', () => {
  function askTimes(count) {
    const answers = [];
    function Asker() {
      const confirm = useConfirm();
      const ask = async () =>
        answers.push(await confirm({ title: 'Sure?', confirmLabel: 'Delete' }));
      return <Text onPress={ask}>Ask</Text>;
    }
    render(
      <>
        <ConfirmHost />
        <Asker />
      </>,
    );
    const asker = screen.getByText('Ask');
    for (let tap = 0; tap < count; tap += 1) fireEvent.press(asker);
    return answers;
  }

  test('asked by a double tap goes ahead once, after the dialog has left', async () => {
    const answers = askTimes(2);
    await act(async () => fireEvent.press(screen.getByText('Delete')));
    expect(answers).toEqual([false]);
    await reportDismissal();
    expect(answers).toEqual([false, true]);
  });

  test('is declined when its account signs out', async () => {
    const answers = askTimes(1);
    await screen.unmountAsync();
    render(<ConfirmHost />);
    expect(answers).toEqual([false]);
    expect(screen.queryByText('Sure?')).toBeNull();
  });
});

test('a screen that throws can be tried again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('broken');
    return <Text>Mended</Text>;
  }
  render(
    <ErrorBoundary>
      <Fragile />
    </ErrorBoundary>,
  );
  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Mended')).toBeOnTheScreen();
});
