import { fetchPage } from "../shared/markup.js";

const COPIED_DURATION_MS = 2800;

const form = document.getElementById("snippet-options");
const copyButton = document.getElementById("copy-snippet");
const copyLabel = copyButton.lastElementChild;
const copyText = copyLabel.textContent;

const getOptionsUrl = () => `?${new URLSearchParams(new FormData(form))}`;

form.addEventListener("change", async () => {
  const url = getOptionsUrl();
  const page = await fetchPage(url).catch(() => form.submit());
  if (!page || url !== getOptionsUrl()) return;
  for (const id of ["snippet", "embed-link", "preview"]) {
    document.getElementById(id).replaceWith(page.getElementById(id));
  }
  history.replaceState(null, "", url);
});

copyButton.addEventListener("click", async () => {
  const snippet = document.getElementById("snippet");
  // Browsers offer no clipboard over plain http; the selection can still be copied by hand.
  snippet.select();
  await navigator.clipboard.writeText(snippet.value);
  copyLabel.textContent = copyButton.dataset.copied;
  setTimeout(() => (copyLabel.textContent = copyText), COPIED_DURATION_MS);
});
