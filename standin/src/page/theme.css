@import '@staff-messaging/contract/palette.css';

@font-face {
  font-family: Inter;
  font-weight: 400;
  src: url('@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf');
}
@font-face {
  font-family: Inter;
  font-weight: 700;
  src: url('@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf');
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  max-width: 1180px;
  margin: auto;
  padding: 16px;
  background: var(--canvas);
  color: var(--ink);
  font:
    15px/21px Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 24px;
  line-height: 32px;
}
h2 {
  font-size: 18px;
  line-height: 24px;
}
h3,
label {
  display: grid;
  gap: 4px;
  color: var(--ink-soft);
  font-size: 12px;
  font-weight: 700;
}
input,
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 8px 12px;
  border: 1px solid var(--field-edge);
  border-radius: 12px;
  background: var(--panel);
  color: var(--ink);
  font:
    400 15px Inter,
    system-ui,
    sans-serif;
  text-overflow: ellipsis;
}
::placeholder {
  color: var(--ink-faint);
}
button {
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid var(--edge);
  border-radius: 22px;
  background: var(--panel);
  color: var(--ink-soft);
  font: inherit;
  font-size: 13px;
  font-weight: 700;
  cursor: pointer;
}
button:hover,
button[aria-pressed='true'] {
  background: var(--accent-wash);
  color: var(--accent);
}
button:active {
  opacity: 0.7;
}
button.main {
  margin-inline-start: auto;
  padding: 0 20px;
  border-color: transparent;
  background: var(--accent-fill);
  color: var(--on-accent);
}
