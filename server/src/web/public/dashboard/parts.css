.icon {
  display: inline-flex;
  flex: none;
}

.icon svg {
  width: 1.125em;
  height: 1.125em;
}

.truncated {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.card {
  padding: 0.75rem 0.875rem;
  border: 1px solid var(--border);
  border-radius: 5px;
  background: var(--card);
}

.card-pending {
  border: 1px dashed var(--strong-border);
  background: none;
}

a.card:hover {
  background: var(--subtle);
}

.panel {
  padding: clamp(1rem, 3vw, 1.25rem);
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--sheet);
}

.row {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  text-decoration: none;
}

.row-text {
  display: grid;
  flex: 1;
  min-width: 0;
}

.meta {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.25rem 0.625rem;
  margin-top: 0.375rem;
  color: var(--muted);
  font-size: 0.8125rem;
}

.chip {
  display: inline-flex;
  align-items: center;
  gap: 0.3125rem;
  padding: 0.1875rem 0.5rem;
  border-radius: 5px;
  font-size: 0.75rem;
  font-weight: 500;
  line-height: 1rem;
}

.chip-running::before {
  content: "";
  width: 0.375rem;
  height: 0.375rem;
  border-radius: 50%;
  background: currentcolor;
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.5rem;
  height: 2.5rem;
  border-radius: 50%;
  font-size: 0.875rem;
  font-weight: 600;
  white-space: nowrap;
}

:is(.switcher, .option) .avatar {
  border-radius: 10px;
}

.group > summary {
  display: flex;
  align-items: center;
  gap: 0.5rem;
  min-height: var(--target);
  color: var(--muted);
  cursor: pointer;
}

.group[open] > summary .icon {
  rotate: 180deg;
}

.group > h2,
.group > summary h2 {
  color: var(--muted);
  font-size: 0.8125rem;
}

.group > h2 {
  margin-top: 0.5rem;
}

.banner,
.toast {
  display: flex;
  align-items: center;
  gap: 0.625rem;
  padding: 0.75rem 1rem;
  border-radius: 12px;
  font-size: 0.875rem;
  font-weight: 500;
}

.toast,
#reconnecting,
#actions .banner {
  position: fixed;
  z-index: 3;
  inset: auto 1rem 1.5rem;
  width: fit-content;
  margin: 0 auto;
  box-shadow: 0 8px 32px rgb(0 0 0 / 60%);
  pointer-events: none;
}

.toast {
  background: var(--text);
  color: var(--inverse);
  /* A timer without motion, so it also runs when motion is reduced. */
  animation: hide-toast 0s 2.8s forwards !important;
}

@keyframes hide-toast {
  to {
    visibility: hidden;
  }
}

.empty-notice {
  display: grid;
  justify-items: center;
  gap: 0.375rem;
  padding: 3.5rem 1rem;
  border: 1px dashed var(--border);
  border-radius: 12px;
  text-align: center;
}

.empty-notice .icon {
  margin-bottom: 0.5rem;
  padding: 1rem;
  border-radius: 50%;
  background: var(--accent-surface);
  color: var(--accent);
  font-size: 1.375rem;
}

.empty-notice p {
  max-width: 24rem;
  color: var(--muted);
}

dialog {
  width: min(24rem, 100vw - 2rem);
  padding: 1.5rem 1.25rem 1.25rem;
  border: 0;
  border-radius: 16px;
  background: var(--dialog);
  text-align: center;
}

dialog::backdrop {
  background: rgb(0 0 0 / 60%);
}

dialog .stack {
  gap: 0.5rem;
}

dialog p {
  margin-bottom: 0.75rem;
}

.member-row {
  flex-wrap: wrap;
}

.member-row .row-text {
  flex-basis: 11rem;
}

.member-row .button {
  min-width: 7rem;
}

.member-row .banner {
  width: 0;
  min-width: 100%;
}

/* Save replaces Remove while the selected role differs from the stored one. */
.member-row form:has([selected]:checked) .button-primary,
.member-row form:not(:has([selected]:checked)) .button-quiet {
  display: none;
}
