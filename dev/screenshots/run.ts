// Usage: npm run screenshots -- [--running] [file name filter...] [-g scene title]
import { launch } from '../stack/launcher';
import { run, tool } from '../stack/processes';
import { joinRunningStack, startScratchStack } from '../stack/scratchStack';

launch(async () => {
  const args = process.argv.slice(2);
  await (args.includes('--running') ? joinRunningStack() : startScratchStack());
  const filters = args.filter((arg) => arg !== '--running');
  const drawn = await run(tool('playwright', 'test', '--config', __dirname, ...filters));
  console.log('The pictures are in screenshots/.');
  return drawn ? 0 : 1;
});
