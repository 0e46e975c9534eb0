import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { it } from "node:test";
import { createJpeg } from "../../../contract/test/support/jpegFixtures.js";
import { getTimestamp, MINUTE_MS } from "../../src/time.js";
import { describeBackend } from "../support/describeApi.js";
import { createEntries, getIds, pinEntry } from "./support/entries.js";
import { loadEmbed } from "./support/reader.js";

const jpeg = await createJpeg();

describeBackend("postgres", "the readers' page", (fixture) => {
  it("lists pinned entries first, then the others newest first", async () => {
    const [first, second, third] = await createEntries(fixture.editor, 3);
    await pinEntry(fixture.server, first.id);

    const { entryIds } = await loadEmbed(fixture.editor);
    assert.deepEqual(entryIds, getIds([first, third, second]));
  });

  it("links to older pages that hold every remaining entry", async () => {
    const entries = await createEntries(fixture.editor, 53);

    const latest = await loadEmbed(fixture.editor);
    const before = decodeURIComponent(latest.html.match(/before=([^"]+)/)[1]);
    const older = await loadEmbed(fixture.editor, { before });
    assert.deepEqual(
      [...latest.entryIds, ...older.entryIds],
      getIds(entries).reverse(),
    );
    assert.match(older.html, /id="older"[^>]* hidden>/);
  });

  it("starts at the entry of a permalink", async () => {
    const [first, second] = await createEntries(fixture.editor, 3);

    const { entryIds } = await loadEmbed(fixture.editor, { entry: second.id });
    assert.deepEqual(entryIds, getIds([second, first]));
  });

  it("explains a permalink whose entry was deleted", async () => {
    const [kept, deleted] = await createEntries(fixture.editor, 2);
    await fixture.editor.deleteEntry(deleted.id);

    const { html, entryIds } = await loadEmbed(fixture.editor, {
      entry: deleted.id,
    });
    assert.match(html, /no longer available/);
    assert.deepEqual(entryIds, [kept.id]);
  });

  it("omits an entry left empty by removing its photo", async () => {
    const { id } = await fixture.editor.createPhotoEntry(jpeg, { body: "" });
    await fixture.editor.removeImage(id);

    assert.deepEqual((await loadEmbed(fixture.editor)).entryIds, []);
  });

  it("says when an entry was written only if it arrived over a minute late", async () => {
    const { editor, clock } = fixture;
    const prompt = await editor.createEntry({
      clientCreatedAt: getTimestamp(clock, -MINUTE_MS / 2),
    });
    const late = await editor.createEntry({
      clientCreatedAt: getTimestamp(clock, -2 * MINUTE_MS),
    });

    const { htmlById } = await loadEmbed(editor);
    assert.doesNotMatch(htmlById.get(prompt.id), /written/);
    assert.ok(
      htmlById
        .get(late.id)
        .includes(`written <time datetime="${late.clientCreatedAt}">`),
    );
  });

  it("links only http and https addresses", async () => {
    const { id } = await fixture.editor.createEntry({
      body: 'See (https://example.org/a?b=1&c=2). javascript:alert(1) ftp://example.org //example.org a@example.org http://example.org/"onclick="x',
    });

    const html = (await loadEmbed(fixture.editor)).htmlById.get(id);
    const urls = [...html.matchAll(/href="([^"]*)" target="_blank" rel=/g)].map(
      ([, url]) => url,
    );
    assert.deepEqual(urls, [
      "https://example.org/a?b=1&amp;c=2",
      "http://example.org/&quot;onclick=&quot;x",
    ]);
  });

  it("describes itself as a LiveBlogPosting", async () => {
    const { editor } = fixture;
    const entry = await editor.createPhotoEntry(jpeg, {
      headline: "Goal",
      body: "1-0",
      imageAlt: "The net",
    });

    const { structuredData } = await loadEmbed(editor);
    assert.equal(structuredData["@type"], "LiveBlogPosting");
    assert.deepEqual(structuredData.liveBlogUpdate, [
      {
        "@type": "BlogPosting",
        url: `${editor.url}/embed/${editor.tickerId}?entry=${entry.id}`,
        headline: "Goal",
        articleBody: "1-0",
        datePublished: entry.publishedAt,
        author: { "@type": "Person", name: editor.user.displayName },
        image: {
          "@type": "ImageObject",
          url: editor.url + entry.imagePath,
          caption: "The net",
        },
      },
    ]);
  });

  for (const [query, acceptLanguage, expectedLocale] of [
    [{ lang: "fr" }, "de", "fr"],
    [{}, "it, de-AT;q=0.8, en;q=0.5", "de"],
    [{ lang: "it" }, "es", "en"],
  ]) {
    it(`is in ${expectedLocale} for ${JSON.stringify(query)} and Accept-Language ${acceptLanguage}`, async () => {
      const { html } = await loadEmbed(fixture.editor, query, {
        "accept-language": acceptLanguage,
      });
      assert.ok(html.includes(`<html lang="${expectedLocale}">`));
    });
  }

  it("ignores malformed parameters", async () => {
    const entry = await fixture.editor.createEntry();

    const { entryIds } = await loadEmbed(
      fixture.editor,
      "before=%00&entry=1&theme=<&lang=a&lang=b",
    );
    assert.deepEqual(entryIds, [entry.id]);
  });

  for (const [kind, tickerId] of [
    ["an unknown", randomUUID()],
    ["a malformed", "cup-final"],
  ]) {
    it(`answers ${kind} ticker id with a 404 page`, async () => {
      const { status, html } = await loadEmbed({
        url: fixture.server.url,
        tickerId,
      });
      assert.equal(status, 404);
      assert.match(html, /Live blog not found/);
    });
  }
});
