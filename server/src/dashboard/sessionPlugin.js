import cookie from "@fastify/cookie";
import csrfProtection from "@fastify/csrf-protection";
import fastifyPlugin from "fastify-plugin";
import { negotiateLocale } from "../web/requests.js";

// The longest that browsers allow. The session's own expiry decides when it ends.
const COOKIE_MAX_AGE_SECONDS = 400 * 24 * 60 * 60;

function ignoreExpiredSession(error) {
  if (error.code !== "session_expired") throw error;
  return null;
}

/** Keeps the API's session token in a cookie, and checks a CSRF token on every POST. */
async function sessionPlugin(app, { services, settings }) {
  const secure = settings.publicUrl.startsWith("https:");
  // The prefix stops a sibling subdomain, such as the publisher's site, from setting these cookies.
  const prefix = secure ? "__Host-scenewire" : "scenewire";
  const cookieOptions = { path: "/", httpOnly: true, sameSite: "lax", secure };

  await app.register(cookie);
  await app.register(csrfProtection, {
    cookieKey: `${prefix}_csrf`,
    cookieOpts: cookieOptions,
    getToken: ({ body }) => body?._csrf,
  });

  for (const name of ["session", "actor", "ticker"])
    app.decorateRequest(name, null);

  app.decorateRequest("readCookie", function (name) {
    return this.cookies[`${prefix}_${name}`];
  });

  /** A null `value` deletes the cookie. */
  app.decorateReply("writeCookie", function (name, value) {
    const maxAge = value === null ? 0 : COOKIE_MAX_AGE_SECONDS;
    return this.setCookie(`${prefix}_${name}`, value ?? "", {
      ...cookieOptions,
      maxAge,
    });
  });

  /** Ends the browser's current session, and continues with `token`, or signed out if it is null. */
  app.decorateReply("replaceSession", async function (token) {
    const { session } = this.request;
    if (session) await services.sessions.endSession(session.id);
    this.writeCookie("session", token);
  });

  app.decorateRequest("getLocale", function () {
    return negotiateLocale(
      this,
      this.query.lang,
      this.session?.user.locale,
      this.readCookie("locale"),
    );
  });

  app.addHook("onRequest", async (request, reply) => {
    if (request.query.lang) reply.writeCookie("locale", request.getLocale());
    request.session = await services.sessions
      .authenticateToken(request.readCookie("session"))
      .catch(ignoreExpiredSession);
  });

  app.addHook("preValidation", (request, reply, done) =>
    request.method === "POST"
      ? app.csrfProtection(request, reply, done)
      : done(),
  );
}

export default fastifyPlugin(sessionPlugin);
