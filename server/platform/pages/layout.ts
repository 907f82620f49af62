import type {Language} from '../../../contract/language.ts';
import {html, Html} from './html.ts';

// The colours are those of src/themes, which the server does not import.
const styles = new Html(`<style>
:root { color-scheme: light dark; --page: #fafbff; --card: #e4ecf9; --field: #fff;
  --ink: #171c26; --soft: #44526a; --primary: #1a56b8; --on-primary: #fff; --error: #b0231d }
@media (prefers-color-scheme: dark) { :root { --page: #14171e; --card: #22334e; --field: #111e35;
  --ink: #e8ecf4; --soft: #b7c4d9; --primary: #a6c8ff; --on-primary: #082a5c; --error: #ffb3ab } }
* { box-sizing: border-box }
body { margin: 0; padding: 8vh 16px 24px; background: var(--page); color: var(--ink);
  font: 1rem/1.5 Roboto, system-ui, sans-serif; overflow-wrap: anywhere }
header, main { max-width: 26rem; margin: 0 auto }
header { display: flex; justify-content: space-between; align-items: center; padding: 0 4px 8px; font-weight: 500 }
header span { display: flex; align-items: center; gap: 10px }
main { padding: 24px 20px; border-radius: 12px; background: var(--card) }
h1 { margin: 0 0 8px; color: var(--primary); font-size: 1.5rem; font-weight: 500 }
p { margin: 8px 0; color: var(--soft) }
a { display: inline-block; padding: 10px 0; color: var(--primary) }
label { display: block; margin-top: 16px; font-weight: 500 }
input, select { width: 100%; min-height: 48px; margin-top: 4px; padding: 0 12px; border: 1px solid var(--soft);
  border-radius: 4px; background: var(--field); color: inherit; font: inherit }
button, .button { display: block; width: 100%; margin-top: 24px; padding: 12px; border: 0; border-radius: 24px;
  background: var(--primary); color: var(--on-primary); font: inherit; font-weight: 500;
  text-align: center; text-decoration: none; cursor: pointer }
:focus-visible { outline: 2px solid var(--primary); outline-offset: 2px }
.problem { color: var(--error) }
small { display: block; margin-top: 4px; color: var(--soft); font-size: .875rem }
.note { margin-top: 16px }
.box { display: flex; align-items: center; gap: 12px; min-height: 44px; margin-top: 8px; font-weight: 400 }
.box input { width: 20px; height: 20px; min-height: 0; margin: 0; accent-color: var(--primary) }
.key { display: grid; justify-items: center; gap: 8px; margin-top: 16px }
.codes { columns: 2 9rem; padding: 0; list-style: none; line-height: 2 }
code { color: var(--ink); user-select: all }
</style>`);

export interface Layout {
  title: string;
  content: Html;
  language: Language;
  /** This page's address in the other language. */
  translation?: string;
}

export function layOut({
  title,
  content,
  language,
  translation,
}: Layout): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="/icon.svg" />
        <title>${title} · Hr Task Approval</title>
        ${styles}
        <script src="/send-once.js"></script>
        <script src="/pass-on-boxes.js"></script>
      </head>
      <body>
        <header>
          <span
            ><img src="/icon.svg" alt="" width="32" height="32" />Hr Task
            Approval</span
          >
          ${
            translation &&
            html`<a href="${translation}"
              >${language === 'tr' ? 'English' : 'Türkçe'}</a
            >`
          }
        </header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`.markup;
}
