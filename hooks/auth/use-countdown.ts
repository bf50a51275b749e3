import { useEffect, useState } from "react";

/** Counts down by the clock, because timers stop while the user is in the mail app. */
export function useCountdown(durationSeconds: number) {
  const [startedAt, setStartedAt] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    const timer = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - startedAt) / 1000);
      setRemainingSeconds(Math.max(0, durationSeconds - elapsedSeconds));
    }, 1000);
    return () => clearInterval(timer);
  }, [durationSeconds, startedAt]);

  function restartCountdown() {
    setStartedAt(Date.now());
    setRemainingSeconds(durationSeconds);
  }

  return { remainingSeconds, restartCountdown };
}
