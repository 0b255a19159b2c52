// Runs a command for as long as the launcher stays connected. However the launcher ends, the
// command gets exactly one SIGINT: a second would make the emulators quit without saving.
import { spawn } from 'node:child_process';

const PATIENCE_MS = 60_000;

const [command, ...args] = process.argv.slice(2);
const child = spawn(command, args, { stdio: ['ignore', 'pipe', 'pipe'] });

process.stdout.on('error', () => {});
for (const output of [child.stdout, child.stderr]) {
  output.on('data', (chunk) => process.stdout.write(chunk));
}

// This process leads a group of its own, which holds whatever the command left behind.
const endGroup = () => process.kill(-process.pid, 'SIGKILL');

child.once('exit', () => setTimeout(endGroup, 100));
process.once('disconnect', () => {
  child.kill('SIGINT');
  setTimeout(endGroup, PATIENCE_MS);
});
