import {useEffect, useState} from 'react';

const TICK_INTERVAL_MS = 250;

function countSecondsUntil(timeMs: number): number {
  return Math.max(0, Math.ceil((timeMs - Date.now()) / 1_000));
}

/** Reads the clock on each tick, because timers pause while the user is in their mail app. */
export function useSecondsUntil(timeMs: number): number {
  const [seconds, setSeconds] = useState(() => countSecondsUntil(timeMs));
  useEffect(() => {
    const updateSeconds = (): void => setSeconds(countSecondsUntil(timeMs));
    updateSeconds();
    const timer = setInterval(updateSeconds, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [timeMs]);
  return seconds;
}
