@import '@staff-messaging/contract/palette.css';

:root {
  --target: 2.75rem;
}
* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--canvas);
  color: var(--ink);
  font:
    0.9375rem/1.4 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.5rem;
  font-weight: 800;
}
h2 {
  font-size: 1rem;
  font-weight: 700;
}
a {
  color: var(--accent);
}
svg {
  flex: none;
  inline-size: 1.25rem;
  block-size: 1.25rem;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.good {
  --tone: var(--good);
  --wash: var(--good-wash);
}
.caution {
  --tone: var(--caution);
  --wash: var(--caution-wash);
}
.danger {
  --tone: var(--danger);
  --wash: var(--danger-wash);
}
.hint {
  color: var(--ink-soft);
  font-size: 0.8125rem;
  font-weight: 400;
}
.fault {
  color: var(--danger);
  font-size: 0.8125rem;
  font-weight: 600;
}
