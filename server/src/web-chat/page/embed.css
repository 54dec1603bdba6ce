button,
iframe {
  position: fixed;
  z-index: 2147483000;
  inset-block-end: max(16px, env(safe-area-inset-bottom));
  inset-inline-end: 16px;
  border: 0;
  box-shadow: 0 8px 28px rgb(15 23 42 / 28%);
}
button {
  min-height: 48px;
  padding: 12px 22px;
  border-radius: 24px;
  background: #2563eb;
  color: #fff;
  font:
    600 15px/24px Inter,
    system-ui,
    sans-serif;
  cursor: pointer;
}
button:hover,
button:active {
  background: #1d4ed8;
}
button:focus-visible {
  outline: 2px solid #2563eb;
  outline-offset: 2px;
}
button:not([data-unread=''])::after {
  content: attr(data-unread);
  margin-inline-start: 8px;
  padding: 2px 8px;
  border-radius: 12px;
  background: #fff;
  color: #1d4ed8;
  font-size: 13px;
}
iframe {
  width: 380px;
  height: min(600px, 100dvh - 32px);
  border-radius: 18px;
}
@media (max-width: 480px), (max-height: 480px) {
  iframe {
    inset: 0;
    width: 100%;
    height: 100dvh;
    border-radius: 0;
  }
}
