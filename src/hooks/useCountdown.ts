import { useEffect, useState } from "react";

/** Counts down from `durationSeconds` by the clock, so time in the background counts too. */
export function useCountdown(durationSeconds: number) {
  const [startTime, setStartTime] = useState(Date.now);
  const [now, setNow] = useState(startTime);
  const elapsedSeconds = Math.max(0, Math.floor((now - startTime) / 1000));

  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);

  return {
    remainingSeconds: Math.max(0, durationSeconds - elapsedSeconds),
    restartCountdown: () => setStartTime(Date.now()),
  };
}
