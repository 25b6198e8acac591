import { startTransition, useEffect, useState, type PropsWithChildren } from "react";

/** False until the caller's first frame is on the screen. */
export function useIsAfterFirstFrame(): boolean {
  const [isAfterFirstFrame, setIsAfterFirstFrame] = useState(false);
  useEffect(() => {
    // The first callback runs before that frame is drawn.
    let frameId = requestAnimationFrame(() => {
      frameId = requestAnimationFrame(() => startTransition(() => setIsAfterFirstFrame(true)));
    });
    return () => cancelAnimationFrame(frameId);
  }, []);
  return isAfterFirstFrame;
}

/** Keeps a map or off-screen content from delaying a screen's first frame. */
export function AfterFirstFrame({ children }: PropsWithChildren) {
  return useIsAfterFirstFrame() ? children : null;
}
