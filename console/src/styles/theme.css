/* The tokens of LOOK.md. */
:root {
  color-scheme: light dark;
  --canvas: light-dark(#f8fafc, #0f172a);
  --panel: light-dark(#ffffff, #1e293b);
  --well: light-dark(#f1f5f9, #334155);
  --edge: light-dark(#d8e6fb, #334155);
  --rule: light-dark(#eef2f7, #334155);
  --field-edge: light-dark(#8492a6, #71829b);
  --ink: light-dark(#0f172a, #f1f5f9);
  --ink-soft: light-dark(#475569, #cbd5e1);
  --ink-faint: light-dark(#5f6f86, #a3b1c6);
  --accent: light-dark(#2563eb, #7db4fb);
  --accent-fill: #2563eb;
  --accent-wash: light-dark(#eff6ff, #1e3360);
  --danger: light-dark(#b91c1c, #fca5a5);
  --danger-wash: light-dark(#fef2f2, #451a24);
  --danger-fill: #dc2626;
  --caution: light-dark(#92400e, #fcd34d);
  --caution-wash: light-dark(#fef3c7, #422d10);
  --good: light-dark(#047857, #6ee7b7);
  --good-wash: light-dark(#ecfdf5, #0b3b32);
  --on-fill: #ffffff;
  --scrim: light-dark(rgb(15 23 42 / 45%), rgb(2 6 23 / 60%));
  --backdrop-middle: light-dark(#dbeafe, #0b1f4a);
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
