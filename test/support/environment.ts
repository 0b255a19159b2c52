// Points this process at the stack that its launcher started, or else at `npm run dev`.
import { setMaxListeners } from 'node:events';

import { currentStack, stackEnvironment } from '../../dev/stack/stack';

export const stack = currentStack();

Object.assign(process.env, stackEnvironment(stack));

// Each of an upload's requests listens for its stop, and Node takes more than ten for a leak.
setMaxListeners(30);
