import { router, usePathname } from "expo-router";
import { useEffect, useRef } from "react";

import { registerDevice } from "@/services/account/pushTokenService";

import { usePorts, useProfile, useSession } from "../useAppContext";
import { hideToast, showToast } from "../useOverlays";

/** Registers the device, and shows each notification as a banner unless its screen is already open. */
export function useNotificationBanners(): void {
  const { notifier } = usePorts();
  const session = useSession();
  const { notificationsEnabled } = useProfile();
  const pathname = usePathname();
  const currentRoute = useRef(pathname);

  useEffect(() => {
    currentRoute.current = pathname;
  }, [pathname]);

  useEffect(() => {
    if (!notifier || !notificationsEnabled) return undefined;
    registerDevice(session, notifier).catch((error) => console.warn("registerDevice failed", error));
    const unsubscribe = notifier.subscribe(({ title, body, route }) => {
      if (route !== currentRoute.current)
        showToast({ title, message: body, onPress: () => router.push(route) });
    });
    return () => {
      unsubscribe();
      hideToast();
    };
  }, [notifier, notificationsEnabled, session]);
}
