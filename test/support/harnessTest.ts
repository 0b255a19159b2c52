import { test as base } from 'vitest';

import { createHarness, type Harness } from './harness';

export { describe, expect } from 'vitest';
export type { Harness } from './harness';
export { linkIn } from './links';

/** A test that takes `h` gets a harness of its own. */
export const test = base.extend<{ h: Harness }>({
  h: async ({}, provide) => {
    const harness = await createHarness();
    await provide(harness);
    await harness.close();
  },
});
