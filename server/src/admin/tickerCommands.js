import { OPERATOR } from "../workspaces/access.js";
import { createWorkspaceOption, parseId, parseTime } from "./input.js";

const DESCRIPTIONS_BY_ACTION = {
  start: "start a ticker now, ahead of its start time",
  pause: "refuse new entries until the ticker is resumed",
  resume: "reopen a paused, ended or archived ticker",
  end: "end a ticker",
  archive: "end a ticker and mark it as archived",
};

function createTicker(
  { tickers },
  { workspace: workspaceId, title, startsAt },
) {
  return tickers.createTicker({
    actor: OPERATOR,
    workspaceId,
    title,
    startsAt,
  });
}

async function listTickers(
  { tickers, workspaces },
  { workspace: workspaceId },
) {
  await workspaces.getWorkspace(workspaceId);
  return tickers.listTickers({ actor: OPERATOR, workspaceId });
}

export function addTickerCommands(program, createAction) {
  const group = program.command("ticker").description("manage tickers");

  group
    .command("create")
    .description(
      "create a ticker, which is running unless --starts-at is ahead",
    )
    .addOption(createWorkspaceOption())
    .requiredOption("--title <title>", "the title that readers see")
    .option("--starts-at <time>", "such as 2027-05-22T18:00+02:00", parseTime)
    .action(createAction(createTicker));

  group
    .command("list")
    .description("list a workspace's tickers")
    .addOption(createWorkspaceOption())
    .action(createAction(listTickers));

  for (const [action, description] of Object.entries(DESCRIPTIONS_BY_ACTION)) {
    group
      .command(action)
      .description(description)
      .argument("<id>", "the ticker's id", parseId)
      .action(
        createAction(({ tickers }, tickerId) =>
          tickers.changeTickerState({ actor: OPERATOR, tickerId, action }),
        ),
      );
  }
}
