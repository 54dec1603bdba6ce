:root {
  color-scheme: light dark;
  --canvas: #f8fafc;
  --panel: #fff;
  --edge: #d8e6fb;
  --field-edge: #8492a6;
  --ink: #0f172a;
  --ink-faint: #5f6f86;
  --accent: #2563eb;
  --accent-fill: #2563eb;
  --danger: #b91c1c;
  --caution: #92400e;
  --caution-wash: #fef3c7;
}
/* Not light-dark(): a visitor's browser may be years old. */
@media (prefers-color-scheme: dark) {
  :root {
    --canvas: #0f172a;
    --panel: #1e293b;
    --edge: #334155;
    --field-edge: #71829b;
    --ink: #f1f5f9;
    --ink-faint: #a3b1c6;
    --accent: #7db4fb;
    --danger: #fca5a5;
    --caution: #fcd34d;
    --caution-wash: #422d10;
  }
}
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 1px;
}
body {
  display: flex;
  flex-direction: column;
  max-width: 640px;
  height: 100dvh;
  margin: auto;
  background: var(--canvas);
  color: var(--ink);
  box-shadow: 0 0 0 1px var(--edge);
  font:
    0.9375rem/1.4 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
header,
form {
  display: flex;
  gap: 8px;
  padding: 8px 16px;
  background: var(--panel);
}
header {
  align-items: center;
  min-height: 60px;
  padding-inline-end: 8px;
  border-bottom: 1px solid var(--edge);
}
h1 {
  flex: 1;
  font-size: 1.125rem;
  font-weight: 800;
}
/* Reversed, so that the browser itself keeps the newest line in view. */
main {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  padding: 16px;
  overflow-y: auto;
}
main:focus-visible {
  outline-offset: -2px;
}
main > div {
  flex: 1 0 auto;
}
#greeting {
  margin-bottom: 16px;
  padding: 12px 16px;
  color: var(--ink-faint);
  text-align: center;
}
#greeting,
.bubble p {
  white-space: pre-wrap;
}
.line {
  position: relative;
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 2px;
  margin-top: 8px;
}
.own {
  align-items: flex-end;
}
.bubble {
  display: grid;
  gap: 8px;
  max-width: 85%;
  padding: 9px 14px;
  border: 1px solid var(--edge);
  border-radius: 18px;
  border-end-start-radius: 6px;
  background: var(--panel);
}
.own .bubble {
  border-color: transparent;
  border-radius: 18px;
  border-end-end-radius: 6px;
  background: var(--accent-fill);
  color: #fff;
}
a {
  color: var(--accent);
}
.own a {
  color: inherit;
}
.file {
  display: flex;
  align-items: center;
  min-height: 44px;
  font-weight: 600;
}
img,
video {
  max-width: 100%;
  max-height: 280px;
  border-radius: 10px;
}
audio {
  width: 250px;
  max-width: 100%;
  height: 44px;
}
time,
small {
  padding: 0 6px;
  color: var(--ink-faint);
  font-size: 0.6875rem;
}
.refused {
  color: var(--danger);
}
.unseen {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}
#notice:not(:empty) {
  padding: 8px 16px;
  background: var(--caution-wash);
  color: var(--caution);
  font-size: 0.8125rem;
}
form {
  flex-wrap: wrap;
  align-items: flex-end;
  padding-block: 12px max(12px, env(safe-area-inset-bottom));
  border-top: 1px solid var(--edge);
}
label {
  display: grid;
  gap: 4px;
  width: 100%;
  color: var(--ink-faint);
  font-size: 0.8125rem;
}
input,
textarea {
  min-width: 0;
  min-height: 44px;
  padding: 10px 16px;
  border: 1px solid var(--field-edge);
  border-radius: 12px;
  background: none;
  color: var(--ink);
  font: inherit;
  font-size: 1rem;
  line-height: 1.375;
}
textarea {
  flex: 1;
  max-height: 30dvh;
  border-radius: 22px;
  resize: none;
}
::placeholder {
  color: var(--ink-faint);
}
button {
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  padding: 0;
  border: 0;
  border-radius: 50%;
  background: none;
  color: inherit;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
#send {
  background: var(--accent-fill);
  color: #fff;
}
svg {
  width: 22px;
  fill: none;
  stroke: currentcolor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
