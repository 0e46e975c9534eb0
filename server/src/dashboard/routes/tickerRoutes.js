import { z } from "zod";
import { negotiateLocale } from "../../web/requests.js";
import { requireDesk } from "../access.js";

const themeSchema = z.enum(["light", "dark", "auto"]).catch("light");

export default async function tickerRoutes(
  app,
  { services: { tickers }, settings },
) {
  const deskOnly = { onRequest: requireDesk };

  app.get("/workspaces/:workspaceId", async ({ actor }, reply) =>
    reply.sendPage("tickers", {
      tickers: await tickers.listTickers({
        actor,
        workspaceId: actor.workspaceId,
      }),
    }),
  );

  app.get("/workspaces/:workspaceId/tickers/new", deskOnly, (_request, reply) =>
    reply.sendPage("newTicker"),
  );

  app.post(
    "/workspaces/:workspaceId/tickers/new",
    async ({ actor, body }, reply) => {
      const { id } = await tickers.createTicker({
        actor,
        workspaceId: actor.workspaceId,
        ...readTickerForm(body),
      });
      return reply.finishForm(`/dashboard/tickers/${id}`);
    },
  );

  app.get("/tickers/:tickerId/settings", deskOnly, (_request, reply) =>
    reply.sendPage("tickerSettings"),
  );

  app.post(
    "/tickers/:tickerId/settings",
    async ({ actor, ticker, body }, reply) => {
      const changes = readTickerForm(body);
      // A form that was opened before a colleague hid the names must not reveal them.
      if (String(changes.authorsHidden) === body.initialAuthorsHidden)
        delete changes.authorsHidden;
      await tickers.updateTicker({ actor, tickerId: ticker.id, ...changes });
      return reply.finishForm(
        `/dashboard/tickers/${ticker.id}/settings?notice=saved`,
      );
    },
  );

  app.post(
    "/tickers/:tickerId/state/:action",
    async ({ actor, ticker, params }, reply) => {
      await tickers.changeTickerState({
        actor,
        tickerId: ticker.id,
        action: params.action,
      });
      return reply.finishForm(`/dashboard/tickers/${ticker.id}`);
    },
  );

  app.get("/tickers/:tickerId/embed", (request, reply) =>
    reply.sendPage("tickerEmbed", {
      publicUrl: settings.publicUrl,
      theme: themeSchema.parse(request.query.theme),
      embedLocale: negotiateLocale(
        request,
        request.query.language,
        request.getLocale(),
      ),
    }),
  );
}

function readTickerForm({ title, startsAt, authorsHidden }) {
  return {
    title,
    startsAt: startsAt || undefined,
    authorsHidden: authorsHidden === "on",
  };
}
