const SUBMIT_TIMEOUT_MS = 30_000;
const TEXT_FIELDS = "textarea, [type=text]";

export function hasUnsavedText() {
  return [
    ...document.querySelectorAll(`[data-guard] :is(${TEXT_FIELDS})`),
  ].some(({ value, defaultValue }) => value !== defaultValue);
}

function showErrors(form, { message, fieldMessages = {} }) {
  for (const field of form.querySelectorAll(".field [name]")) {
    const fieldMessage = fieldMessages[field.name] ?? "";
    document.getElementById(`${field.name}-error`).textContent = fieldMessage;
    field.setAttribute("aria-invalid", Boolean(fieldMessage));
  }
  const invalidField = form.querySelector("[aria-invalid=true]");
  invalidField?.focus();

  const banner = form.querySelector("[data-form-error]");
  banner.textContent = message;
  banner.hidden = !message || Boolean(invalidField);
}

// The fields are cleared on success, which would discard anything typed during the request.
function setBusy(form, isBusy) {
  form.ariaBusy = String(isBusy);
  form
    .querySelectorAll(TEXT_FIELDS)
    .forEach((field) => (field.readOnly = isBusy));
}

async function postForm(form, submitter) {
  try {
    const response = await fetch(
      submitter.getAttribute("formaction") ?? form.action,
      {
        method: "POST",
        headers: { accept: "application/json" },
        body: new URLSearchParams(new FormData(form, submitter)),
        signal: AbortSignal.timeout(SUBMIT_TIMEOUT_MS),
      },
    );
    return await response.json();
  } catch {
    return { message: document.body.dataset.networkError };
  }
}

/**
 * Posts `form` without leaving the page, so that a refusal keeps what was typed. On success it
 * dispatches "saved", and opens the page that the server names unless that event is cancelled.
 */
export async function submitForm(form, submitter) {
  if (form.ariaBusy === "true") return;
  showErrors(form, {});
  setBusy(form, true);
  const outcome = await postForm(form, submitter);

  if (!outcome.location) {
    showErrors(form, outcome);
  } else if (
    form.dispatchEvent(new Event("saved", { bubbles: true, cancelable: true }))
  ) {
    delete form.dataset.guard;
    addEventListener("pagehide", () => setBusy(form, false), { once: true });
    location.assign(outcome.location);
    // Another form's unsaved text lets the user cancel the navigation.
    if (!hasUnsavedText()) return;
  }
  setBusy(form, false);
}
