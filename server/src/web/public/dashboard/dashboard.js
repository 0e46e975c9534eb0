import { connectDateTimeInput } from "./dateTimeInput.js";
import { hasUnsavedText, submitForm } from "./forms.js";
import { localizeTimes } from "../shared/localTime.js";

const switcher = document.querySelector(".switcher");

function requestConfirmation({ dataset, textContent }) {
  const dialog = document.getElementById("confirmation");
  document.getElementById("confirmation-title").textContent =
    dataset.confirmTitle;
  document.getElementById("confirmation-text").textContent =
    dataset.confirmText;
  document.getElementById("confirmation-accept").textContent = textContent;
  dialog.returnValue = "";
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => resolve(dialog.returnValue === "confirmed");
  });
}

document.addEventListener("submit", async (event) => {
  const { target: form, submitter } = event;
  if (form.method !== "post") return;
  event.preventDefault();
  if (
    !submitter.dataset.confirmTitle ||
    (await requestConfirmation(submitter))
  ) {
    await submitForm(form, submitter);
  }
});

addEventListener("beforeunload", (event) => {
  if (hasUnsavedText()) event.preventDefault();
});

if (switcher) {
  document.addEventListener("click", ({ target }) => {
    if (!switcher.contains(target)) switcher.open = false;
  });
  switcher.addEventListener("keydown", ({ key }) => {
    if (key !== "Escape") return;
    switcher.open = false;
    switcher.querySelector("summary").focus();
  });
}

document
  .querySelectorAll("[type=datetime-local]")
  .forEach(connectDateTimeInput);
localizeTimes(document);

// A reload must not repeat the notice.
const pageUrl = new URL(location.href);
pageUrl.searchParams.delete("notice");
history.replaceState(null, "", pageUrl);
