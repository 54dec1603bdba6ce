import { closestLocale, runsRightToLeft } from '@staff-messaging/contract/locales';
import { limits } from '@staff-messaging/contract/limits';
import escapeHtml from 'escape-html';
import en from './catalogues/en.json';
import type { WebChat } from './find';

interface Wording {
  locale: string;
  words: typeof en;
}

/** In the visitor's language. Browsers list theirs best first, and whatever it lacks is in English. */
export async function wordingFor(acceptLanguage = ''): Promise<Wording> {
  const locale = closestLocale(
    ...acceptLanguage.split(',', 20).map((entry) => entry.replace(/;.*/, '').trim()),
  );
  // The build takes in every file that this pattern can name.
  const catalogue: { default: Partial<typeof en> } = await import(`./catalogues/${locale}.json`);
  return { locale, words: { ...en, ...catalogue.default } };
}

function html(parts: TemplateStringsArray, ...values: (string | number)[]): string {
  return String.raw({ raw: parts }, ...values.map((value) => escapeHtml(String(value))));
}

export function pageHtml(chat: WebChat, { locale, words }: Wording): string {
  return html`<!doctype html>
    <html lang="${locale}" dir="${runsRightToLeft(locale) ? 'rtl' : 'ltr'}">
      <head>
        <meta charset="utf-8" />
        <meta
          name="viewport"
          content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
        />
        <meta name="robots" content="noindex" />
        <title>${chat.displayName}</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="files/page.css" />
        <script type="module" src="files/page.js"></script>
      </head>
      <body data-chat="${chat.id}" data-words="${JSON.stringify(words)}">
        <header>
          <h1 dir="auto">${chat.displayName}</h1>
          <button id="close" type="button" aria-label="${words.close}" hidden>
            <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M6 6l12 12M18 6L6 18" /></svg>
          </button>
        </header>
        <main tabindex="0" aria-label="${words.conversation}">
          <div>
            <p id="greeting" dir="auto">${chat.greeting || words.greeting}</p>
            <noscript>${words.needsScript}</noscript>
            <div id="lines" role="log" aria-label="${words.conversation}"></div>
            <div id="unsent"></div>
          </div>
        </main>
        <p id="notice" role="status"></p>
        <form>
          <label id="naming"
            >${words.name}<input id="name" dir="auto" autocomplete="name" maxlength="${limits.nameChars}"
          /></label>
          <textarea
            id="text"
            dir="auto"
            rows="1"
            aria-label="${words.message}"
            placeholder="${words.message}"
          ></textarea>
          <button id="send" aria-label="${words.send}">
            <svg viewBox="0 0 24 24" aria-hidden="true"><path d="M12 19V5M6 11l6-6 6 6" /></svg>
          </button>
        </form>
      </body>
    </html>`;
}
