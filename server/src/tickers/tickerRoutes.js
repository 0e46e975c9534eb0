import { z } from "zod";
import { idSchema } from "../validation.js";

const workspaceParamsSchema = z.object({ workspaceId: idSchema });

export default async function tickerRoutes(app, { services }) {
  app.get(
    "/workspaces/:workspaceId/tickers",
    { onRequest: app.requireActor, schema: { params: workspaceParamsSchema } },
    async ({ actor, params }) => ({
      tickers: await services.tickers.listTickers({ actor, ...params }),
    }),
  );
}
