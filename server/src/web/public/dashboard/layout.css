.stack,
.list {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
  gap: 1rem;
}

.list {
  gap: 0.625rem;
  margin: 0;
  padding: 0;
}

.narrow {
  max-width: 40rem;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 1.25rem 2rem;
}

.brand {
  display: flex;
  align-items: center;
  gap: 0.4em;
  min-width: var(--target);
  min-height: var(--target);
  font-size: 1.125rem;
  font-weight: 600;
  text-decoration: none;
}

.brand svg {
  flex: none;
  width: 1.5em;
}

.public-page {
  display: grid;
  grid-template-columns: minmax(0, 26rem);
  place-content: center;
  gap: 1.75rem;
  padding: 2rem 1rem;
}

.public-page .brand {
  font-size: 2rem;
}

.public-page main {
  --target: 3.25rem;

  padding: clamp(1rem, 5vw, 1.75rem);
  border: 1px solid var(--border);
  border-radius: 16px;
  background: rgb(18 18 18 / 78%);
}

.public-page h1 {
  font-size: 1.3125rem;
}

.public-page main .button-quiet {
  --target: 2.75rem;

  margin-block: -0.375rem;
}

.public-page > nav {
  --muted: var(--title);

  display: flex;
  flex-wrap: wrap;
  justify-content: center;
}

.top-bar,
.member-page > main {
  max-width: 72rem;
  margin: 0 auto;
  padding: 0 1rem 4rem;
}

.top-bar {
  position: relative;
  display: grid;
  grid-template:
    "brand switcher account" auto "sections sections sections" / auto minmax(
      0,
      1fr
    )
    auto;
  align-items: center;
  gap: 0.5rem;
  padding-block: 0.75rem;
}

.sections {
  grid-area: sections;
  display: flex;
  gap: 0.25rem;
}

.sections .button {
  flex: 1;
  white-space: nowrap;
}

.account-link {
  grid-area: account;
  padding: 0.125rem;
  border-radius: 50%;
  text-decoration: none;
}

.switcher {
  min-width: 0;
}

.switcher summary {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 0.5rem;
  min-height: var(--target);
  padding: 0 0.75rem 0 1rem;
  border-radius: 12px;
  background: var(--accent-surface);
  font-weight: 600;
  cursor: pointer;
}

.switcher nav {
  position: absolute;
  z-index: 2;
  left: 1rem;
  width: min(20rem, 100vw - 2rem);
  margin-top: 0.5rem;
  padding: 0.5rem;
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--sheet);
  box-shadow: 0 16px 48px rgb(0 0 0 / 60%);
}

.switcher .row {
  padding: 0.5rem;
  border-radius: 12px;
}

.switcher .row:is(:hover, [aria-current="true"]) {
  background: var(--accent-surface);
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 1rem;
  min-height: var(--target);
  margin: 1rem 0;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 0 1.25rem;
  margin-bottom: 1.5rem;
  border-bottom: 1px solid var(--border);
}

.tabs a {
  min-width: var(--target);
  margin-bottom: -1px;
  color: var(--muted);
  font-weight: 500;
  line-height: var(--target);
  text-decoration: none;
}

.tabs a:is(:hover, [aria-current="true"]) {
  color: var(--text);
}

.tabs a[aria-current="true"] {
  border-bottom: 2px solid var(--accent);
}

@media (width >= 44rem) {
  .top-bar {
    grid-template:
      "brand switcher sections account" / auto fit-content(18rem)
      1fr auto;
    gap: 1.25rem;
  }

  .sections .button {
    flex: none;
  }

  .switcher nav {
    left: auto;
  }

  .page-header {
    margin-top: 2rem;
  }
}

@media (width < 44rem) {
  .top-bar .brand span {
    display: none;
  }

  .button-row,
  .button-row > :is(.button, select) {
    flex-grow: 1;
  }
}

@media (width >= 60rem) {
  .columns {
    grid-template-columns: minmax(0, 1fr) 24rem;
  }

  .columns-even {
    grid-template-columns: 28rem minmax(0, 1fr);
  }
}
