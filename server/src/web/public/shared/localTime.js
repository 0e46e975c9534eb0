const pageLanguage = document.documentElement.lang;
// The reader's region decides between 15:40 and 3:40 PM.
const locale =
  navigator.languages.find((tag) => tag.split("-")[0] === pageLanguage) ??
  pageLanguage;

const TIME_OPTIONS = { hour: "numeric", minute: "2-digit" };
const DAY_OPTIONS = { ...TIME_OPTIONS, day: "numeric", month: "short" };
const timeFormat = new Intl.DateTimeFormat(locale, { timeStyle: "short" });
const dayFormat = new Intl.DateTimeFormat(locale, DAY_OPTIONS);
const yearFormat = new Intl.DateTimeFormat(locale, {
  ...DAY_OPTIONS,
  year: "numeric",
});

function selectFormat(date, now) {
  if (date.toDateString() === now.toDateString()) return timeFormat;
  return date.getFullYear() === now.getFullYear() ? dayFormat : yearFormat;
}

/** Rewrites every <time> under `root` from the server's UTC to the browser's time zone. */
export function localizeTimes(root) {
  const now = new Date();
  for (const element of root.querySelectorAll("time")) {
    const date = new Date(element.dateTime);
    element.textContent = selectFormat(date, now).format(date);
  }
}
