.ticker-grid {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(26rem, 100%), 1fr));
  gap: 0.625rem;
  margin-bottom: 1rem;
}

.ticker-grid .card {
  padding: 1rem;
  font-size: 1rem;
}

#ticker-summary {
  flex: 1 1 18rem;
}

#lock-notice:not(:has(p)),
.entry-card > footer:not(:has(*)) {
  display: none;
}

.entry-card {
  position: relative;
}

.entry-card:not(.entry-card-published) {
  border: 1px dashed var(--strong-border);
  background: none;
}

.entry-card:has([data-pinned-at]) {
  background: var(--accent-surface);
}

.entry-card > .avatar {
  position: absolute;
  top: 0.75rem;
  left: 0.875rem;
  width: 1.75rem;
  height: 1.75rem;
  font-size: 0.75rem;
}

.entry-card .entry > header {
  margin-bottom: 0.375rem;
  padding: 0.125rem 0 0.125rem 2.375rem;
}

.entry-card .entry > h2 {
  font-size: 1rem;
}

.entry-card .entry > img {
  max-width: min(26rem, 100%);
  max-height: 22rem;
}

.entry-card > footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  min-height: var(--target);
  margin: 0 -0.625rem -0.5rem;
}

.entry-card > footer .chip {
  margin: 0.625rem;
}

.entry-card > footer .button {
  gap: 0.375rem;
  padding-inline: 0.625rem;
  font-size: 0.8125rem;
}

#snippet {
  font:
    0.8125rem/1.5 ui-monospace,
    monospace;
  word-break: break-all;
  resize: none;
}

#preview {
  width: 100%;
  height: 40rem;
  border: 1px solid var(--border);
  border-radius: 12px;
}

@media (width >= 60rem) {
  .desk {
    grid-template-rows: auto 1fr;
  }

  .entry-card-published {
    display: grid;
    grid-template-columns: minmax(0, 1fr) auto;
  }

  .entry-card-published .entry {
    display: grid;
    grid-area: 1 / 1 / auto / -1;
    grid-template-columns: subgrid;
  }

  .entry-card-published .entry > :not(header) {
    grid-column: 1 / -1;
  }

  .entry-card-published > footer {
    grid-area: 1 / 2;
    align-self: start;
    margin: -0.5rem -0.625rem 0 0;
  }

  .desk-unpublished {
    grid-area: 1 / 2 / span 2;
    margin-top: -0.75rem;
  }
}
