import "./environment";

import { SEED_PASSWORD, type TraderAccount } from "@hatchport/dev/seed/traders";
import type { Browser, BrowserContextOptions, Page } from "@playwright/test";

import { PHONE_VIEWPORT } from "./chromium";
import { APP_URL } from "./webApp";

/** Opens the app in a browser profile of its own, as on a separate phone. */
export async function openDevice(browser: Browser, options: BrowserContextOptions = {}) {
  const context = await browser.newContext({
    baseURL: APP_URL,
    viewport: PHONE_VIEWPORT,
    locale: "en-US",
    reducedMotion: "reduce",
    ...options,
  });
  // Chromium's speech recognition would send audio to an outside service.
  await context.addInitScript("delete window.SpeechRecognition; delete window.webkitSpeechRecognition;");
  const page = await context.newPage();
  await page.goto("/");
  return page;
}

/** Fills in the English sign-in screen and waits for the tabs. */
export async function signIn(page: Page, account: TraderAccount) {
  await page.getByRole("textbox", { name: "E-mail" }).fill(account.email);
  await page.getByRole("textbox", { name: "Password" }).fill(SEED_PASSWORD);
  await page.getByRole("button", { name: "Sign in", exact: true }).click();
  await page.getByRole("tablist").waitFor();
}

export async function signUp(page: Page, email: string) {
  await page.goto("/");
  await page.getByRole("button", { name: "Create an account" }).click();
  // The sign-in screen has fields with the same names.
  await page.getByRole("heading", { name: "Create your account" }).waitFor();
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("textbox", { name: "Password" }).fill(SEED_PASSWORD);
  await page.getByRole("button", { name: "Sign up" }).click();
}

export async function sendText(page: Page, text: string) {
  await page.getByTestId("composer").fill(text);
  await page.getByTestId("composer").press("Enter");
}

/** Removes the context's request routes. Going offline and online makes the app retry without its backoff. */
export async function reconnectBackend(page: Page) {
  await page.context().setOffline(true);
  await page.getByText("No connection").filter({ visible: true }).waitFor();
  await page.context().unrouteAll();
  await page.context().setOffline(false);
}
