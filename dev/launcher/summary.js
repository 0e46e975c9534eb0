import { SAMPLE_PASSWORD, SAMPLE_USERS } from "../sampleData/newsroom.js";

const LABEL_WIDTH = 20;

function formatRows(rows) {
  return rows
    .map(([label, value]) => `  ${label.padEnd(LABEL_WIDTH)}${value}`)
    .join("\n");
}

function formatLogins(users) {
  const rows = Object.values(SAMPLE_USERS)
    .filter(({ email }) => users.some((user) => user.email === email))
    .map(({ email, description }) => [email, description]);
  return rows.length > 0
    ? `Test logins, all with the password ${SAMPLE_PASSWORD}\n\n${formatRows(rows)}`
    : "The database already had accounts, so no sample data was loaded.";
}

export function formatSummary({ target, serverUrl, publisherUrl, users }) {
  const addresses = [
    ["App", target.appUrl],
    ["Dashboard", `${serverUrl}/dashboard`],
    ["Publisher's page", publisherUrl],
    ["API", serverUrl],
  ];
  const paragraphs = [
    "Scenewire is running. The app is bundled when it is first opened, which takes about a minute.",
    formatRows(addresses),
    formatLogins(users),
    target.isOnNetwork &&
      "Anyone on this network can reach the server and use these logins.",
    "Mail, such as a two-factor code, is printed here. Ctrl-C stops everything.",
  ];
  return `\n${paragraphs.filter(Boolean).join("\n\n")}\n`;
}

export function formatMail({ to, subject, text }) {
  return `\nMail to ${to}: ${subject}\n${text.trim().replace(/^/gm, "  | ")}\n`;
}
