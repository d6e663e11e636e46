import { expect, test } from "./fixtures";

import { randomUUID } from "node:crypto";

import { PROJECT_ID } from "@hatchport/dev/addresses";
import { LOOPBACK_HOST, PORTS } from "@hatchport/dev/stack/settings";

import { createAccount } from "../support/accounts";
import { signUp } from "../support/pages";

test("acceptance 1: a new account starts with empty Chats and Inventory in the chosen language", async ({
  page,
}) => {
  await signUp(page, `${randomUUID()}@hatchport.test`);
  await page.getByRole("textbox", { name: "Display name" }).fill("Inés Ruiz");
  await page.getByRole("button", { name: "Country" }).click();
  await page.getByRole("textbox", { name: "Search" }).fill("spain");
  await page.getByRole("radio", { name: "Spain" }).click();
  await page.getByRole("button", { name: "Language" }).click();
  await page.getByRole("radio", { name: "Español" }).click();
  await page.getByRole("button", { name: "Empezar" }).click();

  await expect(page.getByText("Aún no hay conversaciones")).toBeVisible();
  await page.getByRole("tab", { name: "Inventario" }).click();
  await expect(page.getByRole("heading", { name: /tu primer animal/ })).toBeVisible();

  await page.getByRole("button", { name: "Ajustes" }).click();
  await page.getByRole("button", { name: "Idioma" }).click();
  await page.getByRole("radio", { name: "English" }).click();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("heading", { name: "Add your first animal" })).toBeVisible();
  await page.getByRole("tab", { name: "Chats" }).click();
  await expect(page.getByText("No conversations yet")).toBeVisible();
});

test("signing up with a registered address is explained", async ({ page }) => {
  await signUp(page, (await createAccount()).email);

  await expect(page.getByRole("alert")).toHaveText("This e-mail address already has an account.");
});

test("a wrong password is explained", async ({ page }) => {
  await page.goto("/");
  await page.getByRole("textbox", { name: "E-mail" }).fill((await createAccount()).email);
  await page.getByRole("textbox", { name: "Password" }).fill("incorrect");
  await page.getByRole("button", { name: "Sign in" }).click();

  await expect(page.getByRole("alert")).toHaveText("The e-mail address or password is wrong.");
});

test("a password reset sends a link", async ({ page, request }) => {
  const { email } = await createAccount();
  await page.goto("/");
  await page.getByRole("button", { name: "Forgot your password?" }).click();
  await page.getByRole("heading", { name: "Reset your password" }).waitFor();
  await page.getByRole("textbox", { name: "E-mail" }).fill(email);
  await page.getByRole("button", { name: "Send link" }).click();

  await expect(page.getByText("the link is on its way")).toBeVisible();
  const response = await request.get(
    `http://${LOOPBACK_HOST}:${PORTS.auth}/emulator/v1/projects/${PROJECT_ID}/oobCodes`,
  );
  expect((await response.json()).oobCodes).toContainEqual(
    expect.objectContaining({ email, requestType: "PASSWORD_RESET" }),
  );
});

test.describe("on a Japanese device", () => {
  test.use({ locale: "ja-JP" });

  test("the first screen is in Japanese", async ({ page }) => {
    await page.goto("/");

    await expect(page.getByRole("button", { name: "ログイン" })).toBeVisible();
  });
});
