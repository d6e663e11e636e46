import { matchLanguage, type Language, type PreviewContext, type User } from "@hatchport/domain";
import * as logger from "firebase-functions/logger";
import { createInstance } from "i18next";

import type { NotificationSender } from "./notificationSender";

type GetText = PreviewContext["getText"];

export interface NotificationContent {
  title: string;
  body: string;
  route: string;
}

/** Reads the app's own locale file, so that a text is written once for screens and notifications. */
async function loadLocale(language: Language): Promise<GetText> {
  const { default: translation } = await import(`../../mobile/locales/${language}.json`);
  const translate = await createInstance().init({
    lng: language,
    resources: { [language]: { translation } },
    interpolation: { escapeValue: false },
    showSupportNotice: false,
  });
  return (key, params) => translate(key, { ...params, defaultValue: key });
}

/** Notifies `recipient` in their language, unless they opted out. A delivery failure is only logged. */
export async function notifyUser(
  notifier: NotificationSender | undefined,
  recipient: User,
  buildContent: (getText: GetText) => NotificationContent,
): Promise<void> {
  if (!notifier || !recipient.notificationsEnabled) return;
  try {
    const { title, body, route } = buildContent(await loadLocale(matchLanguage([recipient.language])));
    await notifier.send(recipient.id, title, body, route);
  } catch (error) {
    logger.error(`Notification to userId=${recipient.id} failed`, error);
  }
}
