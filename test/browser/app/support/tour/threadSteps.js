import { drawFinishStraight } from "../../../../../dev/sampleData/pictures/cyclingScenes.js";
import { renderPicture } from "../../../../../dev/sampleData/pictures/renderPicture.js";
import { createApiClient } from "../../../../../server/test/support/apiClient.js";

export async function visitThread({
  server,
  phone,
  strings,
  accounts,
  ticker,
  visit,
}) {
  const { page, dialog } = phone;
  const stripToggle = page.getByRole("button", { name: strings.strip.title });
  await phone.openTicker(ticker.title);
  await visit("thread", phone.getEntry("Twelve seconds"));
  await stripToggle.click();
  await visit("thread-team-strip", phone.getText("Stage report"));
  await phone.getText("Stage report").click();
  await visit("draft-sheet", phone.getButton(strings.entry.publishNow));
  await page.keyboard.press("Escape");
  await stripToggle.click();

  const ownEntry = phone.getEntry("Haddad attacks");
  await ownEntry.getByRole("button", { name: "A rider in red" }).click();
  await visit("photo-viewer", dialog.getByRole("img"));
  await phone.tap(strings.common.close);
  await phone.tap(strings.entry.actions, ownEntry);
  await visit("entry-sheet", phone.getButton(strings.entry.edit));
  await phone.tap(strings.common.delete);
  await visit("delete-dialog", phone.getText(strings.entry.deleteTitle));
  await phone.tap(strings.common.cancel);
  await phone.tap(strings.entry.actions, ownEntry);
  await phone.tap(strings.entry.edit);
  await visit("thread-editing", phone.getText(strings.composer.editing));
  await phone.tap(strings.common.cancel);

  await page.getByTestId("entry-list").hover();
  await page.mouse.wheel(0, -700);
  await phone.getButton(strings.thread.jumpToEnd).waitFor();
  const colleague = createApiClient({
    url: server.url,
    token: accounts.lea.token,
    workspaceId: ticker.workspaceId,
    tickerId: ticker.id,
  });
  await colleague.createEntry({
    body: "The crowd is five deep along the barriers.",
  });
  const newEntriesPill = page.getByRole("button", { name: /^1 n/ });
  await visit("thread-new-entries", newEntriesPill);
  await newEntriesPill.click();
}

export async function visitComposer({ phone, strings, visit }) {
  const { page } = phone;
  await phone.headline.fill("Varga closes the gap on the descent. ".repeat(4));
  await phone.body.fill("They go under the red kite together.");
  await visit("composer-too-long", phone.getText(strings.composer.tooLong));
  await phone.headline.fill("Varga is back");
  await phone.tap(strings.composer.moreOptions);
  await visit("composer-menu", phone.getButton(strings.composer.camera));
  await phone.tap(strings.composer.schedule);
  await visit("schedule-sheet", phone.getField(strings.schedule.time));
  await page.getByRole("button", { name: strings.schedule.date }).click();
  await visit("schedule-calendar", phone.getButton(strings.schedule.nextMonth));
  await page.keyboard.press("Escape");

  await phone.pickPhoto(Buffer.from("not an image"));
  await visit("photo-unreadable", phone.getText(strings.errors.image_invalid));
  await phone.pickPhoto(await renderPicture(drawFinishStraight));
  await phone
    .getField(strings.photo.alt)
    .fill("Two riders side by side on the finishing straight");
  await visit("photo-sheet", phone.getText(strings.photo.noLocation));
  await phone.tap(strings.common.done);
}

export async function visitQueueStates({
  server,
  phone,
  strings,
  ticker,
  visit,
}) {
  const { gateway, page } = phone;
  gateway.acceptsWebSockets = false;
  gateway.dropWebSockets();
  await visit(
    "thread-reconnecting",
    phone.getText(strings.thread.reconnecting),
  );
  gateway.acceptsWebSockets = true;
  await phone
    .getText(strings.thread.reconnecting)
    .waitFor({ state: "detached" });

  gateway.intercept = (request, response, forward) =>
    request.headers["upload-offset"] > 0 ? response.destroy() : forward();
  await phone.sendEntry("");
  await phone.headline.fill("Photo finish");
  await phone.sendEntry("The jury is checking the line.");
  await visit("thread-weak-signal", phone.getText(strings.waitReason.retry));
  await phone.setOnline(false);
  await phone.sendEntry("It is Haddad, by half a wheel.");
  await visit("thread-offline", phone.getEntry("half a wheel"));
  await phone.goBack();
  await visit("list-offline", phone.tickerRows);
  await phone.getText(strings.summary.keepOpen).click();
  const queueItems = page.getByTestId("queue-item");
  await visit("queue", queueItems);
  await phone.tap(
    strings.common.delete,
    queueItems.filter({ hasText: "Varga is back" }),
  );
  await phone.tap(strings.common.delete, phone.dialog);

  await server.changeTickerState(ticker.id, "pause");
  gateway.intercept = null;
  await phone.setOnline(true);
  await visit("queue-failed", phone.getButton(strings.queue.resend));
  await phone.goBack();
  await visit("list-failed", phone.getText(strings.tickerStatus.paused));
  await phone.openTicker(ticker.title);
  await visit("thread-paused", phone.getText(strings.closedReason.paused));
  await server.changeTickerState(ticker.id, "end");
  await visit("thread-ended", phone.getText(strings.closedReason.ended));
  await phone.goBack();
}
