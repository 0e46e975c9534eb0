import fastifyPlugin from "fastify-plugin";
import { HTML_TYPE, reportError } from "../web/requests.js";
import { hasRole } from "../workspaces/access.js";
import { describeError } from "./formErrors.js";
import { VIEW_HELPERS } from "./viewHelpers.js";

const NOTICES = ["invitationSent", "passwordChanged", "saved"];

// The page script submits forms with fetch, so that a refusal leaves the typed text in place.
const isScriptRequest = (request) => request.type(["html", "json"]) === "json";

/** The dashboard's three kinds of reply: a page, the outcome of a form, and an error. */
async function replyPlugin(app, { renderer, i18n }) {
  app.decorateReply("sendPage", function (name, data) {
    const { session, actor, ticker, query } = this.request;
    const html = renderer.renderView(`dashboard/views/${name}`, {
      ...VIEW_HELPERS,
      locale: this.request.getLocale(),
      csrfToken: this.generateCsrf(),
      notice: NOTICES.find((notice) => notice === query.notice),
      query,
      session,
      actor,
      ticker,
      hasRole: (role) => hasRole(actor, role),
      ...data,
    });
    return this.type(HTML_TYPE).send(html);
  });

  app.decorateReply("finishForm", function (location) {
    return isScriptRequest(this.request)
      ? this.send({ location })
      : this.redirect(location, 303);
  });

  app.setErrorHandler((error, request, reply) => {
    if (error.code === "session_expired" && request.method === "GET") {
      return reply.redirect(
        `/dashboard/sign-in?${new URLSearchParams({ next: request.url })}`,
        303,
      );
    }
    const description = describeError(
      error,
      i18n.getFixedT(request.getLocale(), "dashboard"),
    );
    reply.code(reportError(request, error));
    if (error.retryAfterSeconds)
      reply.header("retry-after", error.retryAfterSeconds);
    return isScriptRequest(request)
      ? reply.send(description)
      : reply.sendPage("error", description);
  });
}

export default fastifyPlugin(replyPlugin);
