.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 0.5rem;
  min-height: var(--target);
  padding: 0.375rem 1.125rem;
  border: 0;
  border-radius: 12px;
  background: var(--subtle);
  color: var(--text);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
  overflow-wrap: normal;
  cursor: pointer;
  transition:
    background-color 0.12s,
    opacity 0.12s;
}

.button:hover {
  background: #363636;
}

.button:active,
[aria-busy="true"] .button {
  opacity: 0.6;
}

.button-primary {
  background: var(--text);
  color: var(--inverse);
}

.button-primary:hover {
  background: #d4d4d4;
}

.button-danger {
  color: var(--danger);
}

.button-quiet {
  padding-inline: 0.875rem;
  background: none;
  color: var(--muted);
  font-weight: 500;
}

.button-quiet:is(:hover, [aria-current="true"]) {
  background: rgb(255 255 255 / 7%);
  color: var(--text);
}

.button-row {
  display: flex;
  flex-wrap: wrap;
  gap: 0.5rem;
}

.field {
  display: grid;
  gap: 0.375rem;
}

.field label,
legend {
  color: var(--title);
  font-size: 0.8125rem;
  font-weight: 500;
}

.field input,
textarea,
select {
  min-width: 0;
  min-height: var(--target);
  padding: 0.625rem 0.875rem;
  border: 1px solid var(--strong-border);
  border-radius: 10px;
  background: rgb(255 255 255 / 5%);
  color: var(--text);
  font-size: 1rem;
}

.field :is(input, textarea) {
  width: 100%;
  outline-offset: -1px;
}

.field [aria-invalid="true"] {
  border-color: var(--danger);
  outline-color: var(--danger);
}

.field [readonly] {
  border-color: var(--border);
  color: var(--muted);
}

.field-error {
  color: var(--danger);
}

.field small:empty,
.field-error:not(:empty) + small {
  display: none;
}

textarea {
  min-height: 5.5rem;
  max-height: 60vh;
  field-sizing: content;
  resize: vertical;
}

select {
  padding: 0 2.25rem 0 0.875rem;
  background: var(--subtle) url("chevron.svg") no-repeat right 0.75rem center /
    1rem;
  appearance: none;
  font-size: inherit;
}

#code {
  font-size: 1.5rem;
  font-weight: 600;
  letter-spacing: 0.4em;
  text-align: center;
}

fieldset {
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

legend {
  margin-bottom: 0.375rem;
  padding: 0;
}

.option {
  display: flex;
  align-items: center;
  gap: 0.75rem;
  padding: 0.625rem 0.875rem;
  border-radius: 12px;
  background: var(--sheet-row);
}

.option:has(:checked) {
  background: var(--accent-surface);
  box-shadow: inset 0 0 0 1px #6f9d48;
}

.option input {
  flex: none;
  width: 1.125rem;
  height: 1.125rem;
  margin: 0;
}

.choices {
  display: flex;
  flex-wrap: wrap;
  gap: 0.375rem;
}

.choices label {
  position: relative;
  flex: 1;
  padding: 0 0.5rem;
  border: 1px solid var(--strong-border);
  border-radius: var(--target);
  font-size: 0.875rem;
  font-weight: 500;
  line-height: var(--target);
  text-align: center;
  white-space: nowrap;
}

.choices label:has(:checked) {
  background: var(--text);
  color: var(--inverse);
}

.choices input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  border-radius: inherit;
  appearance: none;
  cursor: pointer;
}
