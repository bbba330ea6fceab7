import {useRef} from 'react';

const DOUBLE_TAP_INTERVAL_MS = 500;

/** Records a tap on the card `key`, and returns false when it must be ignored. */
export type AcceptTap = (key: string) => boolean;

/** The next card replaces a confirmed one, so the second tap of a double tap would confirm it too. */
export function useDoubleTapGuard(): AcceptTap {
  const lastTap = useRef({key: '', atMs: 0});
  return key => {
    const nowMs = Date.now();
    const elapsedMs = Math.abs(nowMs - lastTap.current.atMs);
    if (key !== lastTap.current.key && elapsedMs < DOUBLE_TAP_INTERVAL_MS) {
      return false;
    }
    lastTap.current = {key, atMs: nowMs};
    return true;
  };
}
