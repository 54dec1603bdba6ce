.top {
  display: flex;
  flex-wrap: wrap;
  gap: 12px;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 16px;
}
.tabs {
  display: flex;
  padding: 4px;
  border-radius: 26px;
  background: var(--well);
}
.tabs a {
  display: flex;
  gap: 6px;
  align-items: center;
  min-height: 44px;
  padding: 0 20px;
  border-radius: 22px;
  color: var(--ink-soft);
  font-weight: 700;
  text-decoration: none;
}
.tabs [aria-current='true'] {
  background: var(--panel);
  color: var(--ink);
}
.count {
  padding: 2px 7px;
  border-radius: 10px;
  background: var(--accent-fill);
  color: var(--on-accent);
  font-size: 11px;
  line-height: 16px;
}
.hint,
.empty {
  color: var(--ink-faint);
  font-size: 13px;
  line-height: 18px;
}
.empty {
  padding: 48px 24px;
  text-align: center;
}
.notice {
  margin-bottom: 8px;
  padding: 8px 12px;
  border-radius: 12px;
  font-size: 13px;
}
.caution {
  background: var(--caution-wash);
  color: var(--caution);
}
.danger {
  background: var(--danger-wash);
  color: var(--danger);
}

.card {
  border: 1px solid var(--edge);
  border-radius: 18px;
  background: var(--panel);
}
.panel {
  display: grid;
  gap: 12px;
  padding: 16px;
}
.chips,
.tools {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
}
.desk {
  display: grid;
  gap: 16px;
  align-items: start;
}
@media (min-width: 960px) {
  .desk {
    grid-template-columns: 320px minmax(0, 1fr) 300px;
  }
}

.phone {
  display: flex;
  flex-direction: column;
  height: max(480px, 100dvh - 108px);
  overflow: hidden;
}
.phone > header {
  padding: 12px 16px;
  border-bottom: 1px solid var(--edge);
}
/* Reversed around a single child, which keeps the newest message in view as more arrive. */
.thread {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  overflow-y: auto;
  background: var(--canvas);
}
.thread > div {
  display: flex;
  flex-direction: column;
  gap: 10px;
  padding: 14px;
}
.bubble {
  max-width: 82%;
  padding: 10px 14px;
  border-radius: 18px;
}
.bubble.company {
  align-self: start;
  border: 1px solid var(--edge);
  border-end-start-radius: 6px;
  background: var(--panel);
}
.bubble.customer {
  align-self: end;
  border-end-end-radius: 6px;
  background: var(--accent-fill);
  color: var(--on-accent);
}
.bubble p,
.letter {
  white-space: pre-wrap;
}
.bubble a {
  color: inherit;
  font-weight: 700;
}
.bubble :is(img, video, audio) {
  display: block;
  max-width: 100%;
  max-height: 260px;
  border-radius: 12px;
}
.bubble time {
  display: block;
  font-size: 11px;
  text-align: end;
}
.company time {
  color: var(--ink-faint);
}
.composer {
  padding: 12px;
  border-top: 1px solid var(--edge);
}
.composer textarea {
  display: block;
  margin-bottom: 8px;
  resize: none;
}
.recording {
  color: var(--danger);
  font-weight: 700;
}

.calls {
  display: grid;
  gap: 10px;
}
.tick {
  display: flex;
  gap: 10px;
  align-items: center;
  font-size: 13px;
}
.tick input {
  flex: none;
  width: 20px;
}
.desk :disabled {
  opacity: 0.5;
}

.mailbox {
  display: grid;
  gap: 10px;
  max-width: 680px;
  margin: auto;
}
