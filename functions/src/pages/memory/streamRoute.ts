import type { Deps } from '../../lib/deps';
import { longVideos } from '../../media/stream/longVideos';
import { stretchQuery } from '../../media/stream/query';
import type { LinkHandler } from '../linkRouter';
import type { Showing } from './showing';

/** Answers with a `Stretch`, or with nothing where the page should play the plain file. */
export function streamRoute(deps: Deps): LinkHandler<Showing> {
  const stretchOf = longVideos(deps);
  return async ({ memory }, { request, response, next }) => {
    const asked = stretchQuery.safeParse(request.query);
    if (!asked.success) return next({ status: 400, expose: true });
    const stretch = await stretchOf(memory, asked.data);
    if (stretch) response.json(stretch);
    else response.sendStatus(204);
  };
}
