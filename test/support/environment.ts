// Points this process at the stack that its launcher started, or else at `npm run dev`.
import { currentStack, stackEnvironment } from '../../dev/stack/stack';

export const stack = currentStack();

Object.assign(process.env, stackEnvironment(stack));
