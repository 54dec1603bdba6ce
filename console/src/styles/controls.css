button,
.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-inline-size: var(--target);
  min-block-size: var(--target);
  padding: 4px 16px;
  border: 1px solid var(--field-edge);
  border-radius: 12px;
  background: var(--panel);
  color: var(--ink);
  font: inherit;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
:is(button, .button):hover {
  background: var(--well);
}
:is(button, .button):active {
  opacity: 0.8;
}
button:is(.main, .destructive) {
  --fill: var(--accent-fill);
  border-color: transparent;
  background: var(--fill);
  color: var(--on-accent);
}
button.destructive {
  --fill: var(--danger-fill);
}
button:is(.main, .destructive):hover {
  background: color-mix(in srgb, var(--fill) 88%, black);
}
button[aria-disabled='true'] {
  cursor: progress;
}
button.quiet {
  padding-inline: 8px;
  border: 0;
  background: none;
  color: var(--tone, var(--accent));
  font-size: 0.8125rem;
  font-weight: 600;
}
button.quiet:hover {
  background: var(--wash, var(--accent-wash));
}
button.option {
  justify-content: start;
  gap: 16px;
  padding: 12px 16px;
  border-color: var(--edge);
  border-radius: 14px;
  text-align: start;
}
.option > span {
  display: grid;
}
.option svg {
  color: var(--accent);
}
.field {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
  min-inline-size: 0;
  padding: 0;
  border: 0;
}
.field > :is(label, legend) {
  padding: 0;
  color: var(--ink-soft);
  font-size: 0.75rem;
  font-weight: 700;
}
.notes:empty {
  display: none;
}
input,
select,
textarea {
  inline-size: 100%;
  min-block-size: var(--target);
  padding: 10px 12px;
  border: 1px solid var(--field-edge);
  border-radius: 12px;
  background: var(--panel);
  color: var(--ink);
  font: inherit;
  font-size: 1rem;
}
textarea {
  resize: block;
}
input[type='search'] {
  padding-inline: 16px;
  border-radius: 999px;
}
::placeholder {
  color: var(--ink-faint);
}
[aria-invalid='true'] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.field > .tick {
  display: flex;
  align-items: center;
  gap: 12px;
  min-block-size: var(--target);
  color: var(--ink);
  font: inherit;
}
.tick input {
  flex: none;
  inline-size: 1.25rem;
  block-size: 1.25rem;
  min-block-size: 0;
  accent-color: var(--accent-fill);
}
.copyable {
  display: flex;
  align-items: start;
  gap: 8px;
}
.copyable textarea {
  padding-block: 12px;
  border-color: var(--edge);
  background: var(--well);
  font:
    0.8125rem/1.4 ui-monospace,
    monospace;
  resize: none;
  field-sizing: content;
}
.copyable button {
  padding: 0;
}
