import { useEffect, useState } from "react";

import { formatInstant } from "@/utils/dateFormat";

import { useLanguage } from "../useLanguage";

const MINUTE_MS = 60_000;

/** Returns the clock time in `timeZone`, or undefined for a zone that this device does not know. */
export function useLocalTime(timeZone: string): string | undefined {
  const language = useLanguage();
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setTimeout(() => setNow(Date.now()), MINUTE_MS - (now % MINUTE_MS));
    return () => clearTimeout(timer);
  }, [now]);

  try {
    return formatInstant(now, "time", language, timeZone);
  } catch {
    return undefined;
  }
}
