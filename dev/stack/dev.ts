import { startBackend } from './backend';
import { rebuildOnChange } from './functionsBuild';
import { launch, onEnd, PlainError } from './launcher';
import { busyPort } from './prerequisites';
import { currentStack } from './stack';
import { startMetro } from './webApp';

launch(async () => {
  const stack = currentStack();
  const problem = await busyPort(stack);
  if (problem) throw new PlainError(problem);

  console.log('Starting Tillthen. The first start takes a minute or two.');
  await Promise.all([startBackend(stack, { keepData: true }), startMetro(stack)]);
  onEnd(() => console.log('\nSaving your data and stopping.'));

  console.log(`
Tillthen is ready.

  App         ${stack.url('app')}
  Inbox       ${stack.url('inbox')}  (mail, texts and pushes)
  Auth        ${stack.url('auth')}
  Firestore   ${stack.url('firestore')}
  Functions   ${stack.url('functions')}

Data and logs are in ${stack.dataFolder}. Ctrl-C stops everything.
`);
  return rebuildOnChange(stack);
});
