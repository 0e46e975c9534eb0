/** Fills each field by its label, then presses the button. */
export async function submitForm(page, valuesByLabel, buttonName) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    await page.getByLabel(label, { exact: true }).fill(value);
  }
  await pressButton(page, buttonName);
}

export async function pressButton(scope, name) {
  const button = scope.getByRole("button", { name, exact: true });
  // Until the page's script has loaded, a form is submitted without it.
  await button.waitFor();
  await button.page().waitForLoadState();
  await button.click();
}

export async function pressAndConfirm(page, name, scope = page) {
  await pressButton(scope, name);
  await pressButton(page.getByRole("dialog"), name);
}

export function signInToDashboard(page, { email, password }) {
  return submitForm(page, { Email: email, Password: password }, "Sign in");
}

export async function openMailedLink(page, { mailbox }, email) {
  const { text } = await mailbox.waitForMessage(email);
  await page.goto(text.match(/^http\S+$/m)[0]);
}
