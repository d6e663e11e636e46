import { useEffect, useState } from "react";
import { AccessibilityInfo, Animated, Platform } from "react-native";

/** Returns a value that moves back and forth, or stays at `from` when the user prefers reduced motion. */
export function useOscillation(from: number, to: number, durationMs: number): Animated.Value {
  const [value] = useState(() => new Animated.Value(from));
  useEffect(() => {
    const timing = { duration: durationMs, useNativeDriver: Platform.OS !== "web", isInteraction: false };
    const steps = [to, from].map((toValue) => Animated.timing(value, { ...timing, toValue }));
    const animation = Animated.loop(Animated.sequence(steps));
    let isMounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) => {
      if (isMounted && !isReduced) animation.start();
    });
    return () => {
      isMounted = false;
      animation.stop();
    };
  }, [value, from, to, durationMs]);
  return value;
}
