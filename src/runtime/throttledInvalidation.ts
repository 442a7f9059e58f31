import { api, type CacheTag } from '@/data/api';
import type { AppStore } from '@/store/createStore';

export type InvalidateThrottled = (tags: CacheTag[]) => void;

const THROTTLE_INTERVAL_MS = 2_000;

/** Invalidates a tag at once, and then at most once per interval during a burst. */
export function createThrottledInvalidation(
  store: AppStore,
): InvalidateThrottled {
  const throttledTags = new Set<CacheTag>();
  const deferredTags = new Set<CacheTag>();

  function invalidateTag(tag: CacheTag): void {
    if (throttledTags.has(tag)) {
      deferredTags.add(tag);
      return;
    }
    throttledTags.add(tag);
    store.dispatch(api.util.invalidateTags([tag]));
    setTimeout(() => {
      throttledTags.delete(tag);
      if (deferredTags.delete(tag)) {
        invalidateTag(tag);
      }
    }, THROTTLE_INTERVAL_MS);
  }

  return (tags) => new Set(tags).forEach(invalidateTag);
}
