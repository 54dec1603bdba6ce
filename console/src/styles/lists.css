.card {
  border: 1px solid var(--edge);
  border-radius: 18px;
  background: var(--panel);
}
.rows,
.steps {
  padding: 0;
  list-style: none;
}
.rows > li {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 16px;
  padding: 12px 16px;
}
.rows > li + li {
  border-block-start: 1px solid var(--rule);
}
.facts {
  display: grid;
  flex: 1 1 18rem;
  grid-template-columns: minmax(0, 1fr);
  gap: 4px;
  min-inline-size: 0;
}
.headline {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 4px 8px;
}
.facts a:not(.button) {
  display: inline-block;
  margin-block: -14px;
  padding-block: 14px;
}
.details {
  display: flex;
  flex-wrap: wrap;
  gap: 0 16px;
  color: var(--ink-soft);
  font-size: 0.8125rem;
}
.recorded {
  color: var(--ink-faint);
  font-size: 0.75rem;
}
.recorded code {
  font-family: ui-monospace, monospace;
}
.quoted {
  white-space: pre-wrap;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  margin-inline: -8px;
}
.pill {
  padding: 2px 8px;
  border-radius: 999px;
  background: var(--wash, var(--accent-wash));
  color: var(--tone, var(--accent));
  font-size: 0.6875rem;
  font-weight: 700;
}
.callout {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  padding: 12px 16px;
  border-radius: 14px;
  background: var(--wash);
  color: var(--tone);
  font-weight: 600;
}
.empty {
  display: grid;
  justify-items: center;
  gap: 8px;
  padding: 48px 24px;
  text-align: center;
}
.empty svg {
  inline-size: 44px;
  block-size: 44px;
  color: var(--ink-faint);
}
.skeleton {
  block-size: 12rem;
  background: var(--well);
}
@media (prefers-reduced-motion: no-preference) {
  .skeleton {
    animation: pulse 700ms infinite alternate;
  }
}
@keyframes pulse {
  from {
    opacity: 0.45;
  }
}
.steps {
  display: grid;
  gap: 10px;
}
.steps > li {
  display: flex;
  gap: 16px;
  padding: 16px;
  counter-increment: step;
}
.steps p {
  color: var(--ink-soft);
}
.steps .facts > :is(button, .button) {
  justify-self: start;
  margin-block-start: 4px;
}
.steps .field {
  max-inline-size: 28rem;
  margin-block-start: 8px;
}
.disc {
  display: grid;
  flex: none;
  place-items: center;
  inline-size: 2.5rem;
  block-size: 2.5rem;
  border-radius: 50%;
  background: var(--accent-wash);
  color: var(--accent);
  font-weight: 800;
}
.disc:empty::before {
  content: counter(step);
}
.done .disc {
  background: var(--good-wash);
  color: var(--good);
}
