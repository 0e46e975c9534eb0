/* The page that includes this sets --text, --muted, --accent and --subtle. */

.entry {
  overflow-wrap: anywhere;
}

.entry > header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  gap: 0 0.625rem;
  color: var(--muted);
  font-size: 0.8125rem;
  line-height: 1.5rem;
}

/* The negative margin gives the permalink a 44 px target without moving it. */
.entry > header > a {
  margin: -0.625rem -0.375rem;
  padding: 0.625rem 0.375rem;
  color: var(--text);
  font-weight: 600;
  font-variant-numeric: tabular-nums;
  text-decoration: none;
}

.entry > header > a:hover {
  text-decoration: underline;
}

.entry > header > span + span::before {
  content: "·" / "";
  margin: 0 0.375rem 0 -0.25rem;
  color: var(--muted);
}

.entry-pin {
  color: var(--accent);
  font-weight: 600;
}

.entry > h2 {
  margin: 0.125rem 0 0;
  font-size: 1.125em;
  font-weight: 600;
  line-height: 1.35;
}

.entry > p {
  margin: 0.25rem 0 0;
  white-space: pre-line;
}

.entry > p > a {
  color: inherit;
  text-decoration-color: var(--muted);
  text-underline-offset: 0.2em;
}

.entry > img {
  display: block;
  max-width: 100%;
  height: auto;
  max-height: 40rem;
  margin-top: 0.75rem;
  border-radius: 10px;
  background: var(--subtle);
  object-fit: contain;
}
