import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { createServer } from "node:http";
import { createI18n } from "../../server/src/i18n/createI18n.js";
import { createRenderer } from "../../server/src/web/renderer.js";

/** Returns the snippet that the dashboard offers for `ticker`. */
export function renderSnippet({ ticker, publicUrl }) {
  const { renderView } = createRenderer({ i18n: createI18n() });
  return renderView("embed/views/snippet", {
    ticker,
    publicUrl,
    locale: "en",
    theme: "light",
  });
}

/** Serves a sample publisher's page that holds `snippet`, on a free port of `host`. */
export async function startPublisherSite({ snippet, host = "127.0.0.1" }) {
  const template = await readFile(
    new URL("page.html", import.meta.url),
    "utf8",
  );
  const page = template.replace("<!-- snippet -->", () => snippet);
  const server = createServer((request, response) => {
    response.setHeader("Content-Type", "text/html; charset=utf-8").end(page);
  });
  await once(server.listen(0, host), "listening");

  return {
    url: `http://${host}:${server.address().port}`,
    async close() {
      server.close().closeAllConnections();
      await once(server, "close");
    },
  };
}
