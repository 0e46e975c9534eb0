import { createSessionService } from "./accounts/sessionService.js";
import { createSignInService } from "./accounts/signInService.js";
import { createUserService } from "./accounts/userService.js";
import { createEntryReadService } from "./entries/entryReadService.js";
import { createEntryWriteService } from "./entries/entryWriteService.js";
import { createChangeFeed } from "./live/changeFeed.js";
import { createMemberFeed } from "./live/memberFeed.js";
import { createPhotoService } from "./photos/photoService.js";
import { createUploadService } from "./photos/uploadService.js";
import { createTickerService } from "./tickers/tickerService.js";
import { createWorkspaceService } from "./workspaces/workspaceService.js";

/** The services that need only the stores, which is all that the admin command has. */
export function createAdminServices({ stores, clock }) {
  const workspaces = createWorkspaceService({ stores });
  return {
    workspaces,
    users: createUserService({ stores, clock }),
    sessions: createSessionService({ stores, clock }),
    tickers: createTickerService({ stores, workspaces, clock }),
  };
}

/** Every use case, free of HTTP. The API, the dashboard and the jobs all call these. */
export function createServices({
  stores,
  changeBus,
  media,
  mailer,
  i18n,
  clock,
  logger,
}) {
  const { users, sessions, workspaces, tickers } = createAdminServices({
    stores,
    clock,
  });
  const photos = createPhotoService({ stores, sessions, media, clock, logger });
  const changeFeed = createChangeFeed({ stores, changeBus, logger });
  return {
    users,
    sessions,
    workspaces,
    tickers,
    photos,
    changeFeed,
    signIn: createSignInService({
      stores,
      users,
      sessions,
      mailer,
      i18n,
      clock,
    }),
    entries: {
      ...createEntryReadService({ stores }),
      ...createEntryWriteService({ stores, photos, clock }),
    },
    uploads: createUploadService({ stores, media, clock }),
    memberFeed: createMemberFeed({ changeFeed, changeBus, sessions, tickers }),
    checkHealth: stores.checkHealth,
  };
}
