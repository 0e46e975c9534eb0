import { readFileSync } from "node:fs";
import { expect } from "@playwright/test";
import { startGateway } from "./gateway.js";

const BROWSER_LOCALES = { en: "en-GB", de: "de-DE", fr: "fr-FR" };
const LONG_PRESS_MS = 800;

function readStrings(language) {
  return JSON.parse(
    readFileSync(
      new URL(
        `../../../../mobile/src/shared/i18n/locales/${language}.json`,
        import.meta.url,
      ),
    ),
  );
}

/** Returns the texts of `locator` from top to bottom. FlashList's DOM order is not its visual order. */
export function readTextsInVisualOrder(locator) {
  return locator.evaluateAll((elements) =>
    elements
      .map((element) => ({
        top: element.getBoundingClientRect().top,
        text: element.innerText,
      }))
      .sort((first, second) => first.top - second.top)
      .map(({ text }) => text),
  );
}

/** Opens a fresh install of the app in `browser`, with its own storage and its own gateway. */
export async function launchPhone({
  browser,
  serverUrl,
  language = "en",
  ...contextOptions
}) {
  const strings = readStrings(language);
  const gateway = await startGateway({ serverUrl });
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    locale: BROWSER_LOCALES[language],
    timezoneId: "Europe/Berlin",
    ...contextOptions,
  });
  const page = await context.newPage();

  const getButton = (name, scope = page) =>
    scope.getByRole("button", { name, exact: true });
  const getField = (name) => page.getByLabel(name, { exact: true });
  const getText = (text) => page.getByText(text).filter({ visible: true });
  const dialog = page.getByRole("dialog");
  const entries = page.getByTestId("entry").filter({ visible: true });
  const tickerRows = page.getByTestId("ticker-row").filter({ visible: true });
  const headline = getField(strings.composer.headline);
  const body = getField(strings.composer.body);
  const tap = (name, scope) => getButton(name, scope).click();

  async function submitCredentials({ email, password }) {
    await getField(strings.signIn.email).fill(email);
    await getField(strings.signIn.password).fill(password);
    await tap(strings.signIn.submit);
  }

  async function chooseMenuOption(name) {
    await tap(strings.composer.moreOptions);
    await tap(name, dialog);
  }

  async function pickPhoto(buffer, source = strings.composer.library) {
    const [fileChooser] = await Promise.all([
      page.waitForEvent("filechooser"),
      chooseMenuOption(source),
    ]);
    await fileChooser.setFiles({
      name: "photo.jpg",
      mimeType: "image/jpeg",
      buffer,
    });
  }

  async function setOnline(isOnline) {
    gateway.isReachable = isOnline;
    if (!isOnline) gateway.dropWebSockets();
    await context.setOffline(!isOnline);
  }

  return {
    ...{ page, context, gateway, strings },
    ...{
      dialog,
      entries,
      tickerRows,
      headline,
      body,
      getButton,
      getField,
      getText,
    },
    ...{ tap, submitCredentials, chooseMenuOption, pickPhoto, setOnline },
    getEntry: (text) => entries.filter({ hasText: new RegExp(text) }),
    longPressEntry: (text) =>
      entries.getByText(text).click({ delay: LONG_PRESS_MS }),
    goBack: () => tap(strings.common.back),

    /** Starts the app. The browser must be online to load it, so only the gateway stays cut off. */
    async start() {
      await context.setOffline(false);
      await page.goto(gateway.url);
      await page.getByRole("main").waitFor();
      await context.setOffline(!gateway.isReachable);
    },

    async signIn(user) {
      await submitCredentials(user);
      await page
        .getByRole("heading", { name: strings.tickers.title, exact: true })
        .waitFor();
    },

    async openTicker(title) {
      await tickerRows.filter({ hasText: title }).click();
      await body.waitFor();
    },

    async sendEntry(text) {
      await body.fill(text);
      await tap(strings.composer.send);
      await expect(body).toHaveValue("");
    },

    async attachPhoto(buffer, alt = "") {
      await pickPhoto(buffer);
      await getText(strings.photo.noLocation).waitFor();
      await getField(strings.photo.alt).fill(alt);
      await tap(strings.common.done);
    },

    async close() {
      await context.close();
      gateway.close();
    },
  };
}
