:root {
  --background: #fff;
  --subtle: #f4f4f5;
  --rule: #dcdce0;
  --text: #18181b;
  --muted: #62626b;
  --accent: #3f6b1c;
  --accent-surface: #ebf4e1;
  --warning: #85500a;
  --warning-surface: #fcf0da;

  color-scheme: light;
  /* viewport.js anchors the scroll position, in a frame as well as on its own page. */
  overflow-anchor: none;
}

:root.fitted {
  overflow: hidden;
}

body {
  background: var(--background);
  color: var(--text);
  font:
    1rem/1.55 -apple-system,
    BlinkMacSystemFont,
    "Segoe UI",
    Roboto,
    "Noto Sans",
    Arial,
    sans-serif;
}

main {
  position: relative;
  max-width: 46rem;
  margin: 0 auto;
  padding: 1.5rem 1rem;
}

h1 {
  margin-top: 0.5rem;
  font-size: clamp(1.25rem, 4.5vw, 1.625rem);
  font-weight: 700;
  letter-spacing: -0.01em;
  line-height: 1.25;
  overflow-wrap: anywhere;
}

#ticker {
  margin-bottom: 1.25rem;
}

.ticker-meta {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem 0.625rem;
  color: var(--muted);
  font-size: 0.8125rem;
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 0.375rem;
  padding: 0.125rem 0.5rem;
  border-radius: 5px;
  background: var(--subtle);
  color: var(--text);
  font-size: 0.8125rem;
  font-weight: 600;
}

.chip-running {
  background: var(--accent-surface);
  color: var(--accent);
}

.chip-running::before {
  content: "";
  width: 0.4375rem;
  height: 0.4375rem;
  border-radius: 50%;
  background: currentcolor;
}

.chip-paused {
  background: var(--warning-surface);
  color: var(--warning);
}

/* Covers the state chip, so that showing it moves nothing. */
#reconnecting {
  position: absolute;
  inset: 1.5rem 1rem auto;
  display: flex;
  background: var(--background);
}

#pinned .entry {
  margin-bottom: 0.625rem;
  padding: 0.875rem 1rem 1rem;
  border-radius: 10px;
  background: var(--subtle);
}

#timeline {
  margin-top: 1.5rem;
}

/* Entries hang on a wire like the beads in the mark; the newest bead is green while the ticker runs. */
#timeline .entry {
  position: relative;
  padding: 0 0 1.75rem 1.625rem;
}

#timeline .entry::before,
#timeline .entry:not(:last-child)::after {
  content: "";
  position: absolute;
}

#timeline .entry::before {
  top: 0.4rem;
  left: 0;
  width: 11px;
  height: 11px;
  border: 2px solid var(--muted);
  border-radius: 50%;
}

#timeline .entry::after {
  top: 1.5rem;
  bottom: 0;
  left: 5px;
  border-left: 1px solid var(--rule);
}

[data-state="running"] ~ #pinned ~ #timeline .entry:first-child::before {
  border-color: var(--accent);
  background: var(--accent);
  box-shadow: 0 0 0 4px var(--accent-surface);
}

.entry-new {
  animation: fade-in 0.4s ease-out;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

.notice {
  padding: 2.5rem 1rem;
  border: 1px dashed var(--rule);
  border-radius: 10px;
  color: var(--muted);
  text-align: center;
}

.notice h1 {
  margin: 0 0 0.25rem;
  color: var(--text);
  font-size: 1.125rem;
}

main:has(.entry) #empty {
  display: none;
}

.button {
  display: block;
  padding: 0.75rem 1.25rem;
  border: 1px solid var(--rule);
  border-radius: 12px;
  color: var(--text);
  font-size: 0.9375rem;
  font-weight: 600;
  line-height: 1.25rem;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  background: var(--subtle);
}

.button:active {
  opacity: 0.7;
}

#new-entries {
  position: fixed;
  z-index: 1;
  top: calc(var(--visible-top, -3.5rem) + 4.5rem);
  left: 50%;
  translate: -50%;
  border: 0;
  border-radius: 1.5rem;
  background: var(--text);
  box-shadow: 0 4px 16px rgb(0 0 0 / 25%);
  color: var(--background);
  white-space: nowrap;
  transition: top 0.15s ease-out;
}

#new-entries::before {
  content: "↑ " / "";
}

#older-error,
footer {
  margin-top: 1rem;
  color: var(--muted);
  font-size: 0.8125rem;
  text-align: center;
}
