.door {
  display: grid;
  place-items: center;
  min-block-size: 100dvh;
  padding: 32px;
  background: linear-gradient(135deg, var(--canvas), var(--backdrop-middle), var(--canvas));
}
.door > div {
  display: grid;
  gap: 24px;
  inline-size: min(100%, 24rem);
}
.door h1 {
  font-size: 1.75rem;
  font-weight: 600;
}
.wordmark {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
  font-weight: 800;
}
.shell > header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px;
  padding: 8px 16px;
  background: var(--panel);
  border-block-end: 1px solid var(--edge);
}
.shell > header nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  order: 1;
  inline-size: 100%;
}
nav a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-block-size: var(--target);
  padding-inline: 6px;
  border-radius: 12px;
  color: var(--ink-soft);
  font-size: 0.8125rem;
  font-weight: 600;
  text-decoration: none;
}
nav a svg {
  display: none;
}
nav a:hover {
  background: var(--well);
}
nav a[aria-current] {
  background: var(--accent-wash);
  color: var(--accent);
}
.shell > main {
  display: flex;
  flex-direction: column;
  gap: 16px;
  inline-size: min(100%, 66rem);
  min-inline-size: 0;
  margin-inline: auto;
  padding: 16px;
}
.tabs {
  display: flex;
  flex-wrap: wrap;
  align-self: start;
  padding: 4px;
  border-radius: 26px;
  background: var(--well);
}
.tabs a {
  flex: auto;
  justify-content: center;
  padding-inline: 12px;
  border-radius: 999px;
}
.tabs a[aria-current] {
  background: var(--accent-fill);
  color: var(--on-accent);
}
.intro {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.intro p {
  flex: 1 1 20rem;
  color: var(--ink-soft);
}
.filters {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(12rem, 1fr));
  gap: 12px;
}
@media (width >= 56rem) {
  .shell {
    display: grid;
    grid-template-columns: 15.5rem 1fr;
  }
  .shell > header {
    position: sticky;
    inset-block-start: 0;
    flex-flow: column;
    align-items: stretch;
    gap: 24px;
    block-size: 100dvh;
    padding: 36px 12px 16px;
    border-block-end: 0;
    border-inline-end: 1px solid var(--edge);
  }
  .shell > header .wordmark {
    padding-inline: 12px;
  }
  .shell > header nav {
    flex: 1;
    flex-flow: column;
    justify-content: start;
    order: 0;
    gap: 4px;
  }
  .shell > header :is(a, button) {
    justify-content: start;
    gap: 12px;
    padding-inline: 12px;
    font-size: 0.9375rem;
  }
  nav a svg {
    display: block;
  }
  .shell > main {
    padding: 32px;
  }
}
dialog {
  inline-size: min(100% - 24px, 31rem);
  max-inline-size: none;
  max-block-size: calc(100dvh - 24px);
  margin: auto;
  padding: 24px;
  border: 1px solid var(--edge);
  border-radius: 28px;
  background: var(--panel);
  color: inherit;
}
dialog::backdrop {
  background: var(--scrim);
}
dialog h2 {
  font-size: 1.375rem;
  font-weight: 800;
}
dialog[open],
form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
}
.choices {
  display: grid;
  grid-template-columns: 1fr 1fr;
  gap: 12px;
}
.choices button {
  border-radius: 999px;
}
.notice {
  position: fixed;
  inset-block-end: 24px;
  inset-inline: 0;
  display: flex;
  gap: 8px;
  inline-size: fit-content;
  margin-inline: auto;
  padding: 12px 16px;
  border: 1px solid var(--edge);
  border-radius: 16px;
  background: var(--panel);
  box-shadow: 0 8px 24px -12px var(--scrim);
  font-weight: 700;
  pointer-events: none;
}
.notice svg {
  color: var(--good);
}
