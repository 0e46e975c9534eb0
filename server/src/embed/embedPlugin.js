import { idSchema, timestampSchema } from "../validation.js";
import { negotiateLocale } from "../web/requests.js";
import { createFrameSerializer } from "./frameSerializer.js";
import pageRoutes from "./pageRoutes.js";
import { createPageService } from "./pageService.js";
import { createPublicEntryStore } from "./publicEntryStore.js";
import { createReaderHub } from "./readerHub.js";

// A malformed id finds no ticker, and a malformed cursor gets a snapshot.
const tickerIdSchema = idSchema.catch(null);
const sinceSchema = timestampSchema.optional().catch(undefined);

/** The readers' page and its live socket. Neither needs an account. */
export default async function embedPlugin(
  app,
  { database, changeBus, services: { tickers }, renderer, clock, settings },
) {
  const entryStore = createPublicEntryStore({ database });
  const pages = createPageService({ entryStore, tickers });
  const hub = createReaderHub({
    entryStore,
    pages,
    tickers,
    changeBus,
    serializeFrame: createFrameSerializer({ renderer }),
    clock,
    logger: app.log,
  });
  app.addHook("onClose", async () => hub.close());

  app.register(pageRoutes, { pages, renderer, settings });

  app.get("/:tickerId/live", { websocket: true }, (socket, request) => {
    hub.connectReader(socket, {
      tickerId: tickerIdSchema.parse(request.params.tickerId),
      since: sinceSchema.parse(request.query.since),
      locale: negotiateLocale(request, request.query.lang),
    });
  });
}
