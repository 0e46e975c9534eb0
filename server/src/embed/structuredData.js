function describeEntry(entry, { ticker, pageUrl, publicUrl }) {
  return {
    "@type": "BlogPosting",
    url: `${pageUrl}?entry=${entry.id}`,
    headline: entry.headline || undefined,
    articleBody: entry.body || undefined,
    datePublished: entry.publishedAt,
    dateModified: entry.editedAt ?? undefined,
    author: ticker.authorsHidden
      ? undefined
      : { "@type": "Person", name: entry.authorName },
    image: entry.imagePath
      ? {
          "@type": "ImageObject",
          url: publicUrl + entry.imagePath,
          caption: entry.imageAlt || undefined,
        }
      : undefined,
  };
}

/** Returns the page as schema.org LiveBlogPosting JSON that is safe inside a script element. */
export function serializeStructuredData({ page, publicUrl }) {
  const { ticker, cursor, pinnedEntries, entries } = page;
  const pageUrl = `${publicUrl}/embed/${ticker.id}`;
  return JSON.stringify({
    "@context": "https://schema.org",
    "@type": "LiveBlogPosting",
    url: pageUrl,
    headline: ticker.title,
    coverageStartTime: ticker.startsAt,
    coverageEndTime:
      ticker.status === "ended" && page.isLatest
        ? entries[0]?.publishedAt
        : undefined,
    dateModified: cursor > ticker.updatedAt ? cursor : ticker.updatedAt,
    liveBlogUpdate: [...pinnedEntries, ...entries].map((entry) =>
      describeEntry(entry, { ticker, pageUrl, publicUrl }),
    ),
  }).replaceAll("<", "\\u003c");
}
