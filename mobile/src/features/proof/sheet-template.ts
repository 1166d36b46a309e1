import escapeHtml from 'escape-html';
import { dayPaints } from '../../theme/paints';

export interface Statement {
  label: string;
  value: string;
}

interface SheetContent {
  language: string;
  company: string;
  title: string;
  copy: string;
  signature: { uri: string; description: string; receiver: Statement };
  sections: { heading: string; statements: Statement[] }[];
  footnote: string;
}

/** Beyond this many characters the type shrinks, so that the longest allowed texts still fit one page. */
const ROOMY_TEXT_LENGTH = 1200;

const { paper, paperInk, softInk, hairline, fill } = dayPaints;

const STYLE = `
  @page { margin: 14mm; }
  body { margin: 0; background: ${paper}; color: ${paperInk}; overflow-wrap: anywhere;
    font-family: -apple-system, 'Segoe UI', Roboto, 'Helvetica Neue', Arial, sans-serif; line-height: 1.35; }
  header { display: flex; justify-content: space-between; align-items: flex-end; gap: 2em;
    padding-bottom: 0.8em; border-bottom: 2px solid ${fill}; }
  header > p { flex: none; }
  h1 { margin: 0; font-size: 2em; }
  h2 { margin: 1.6em 0 0.3em; font-size: 0.85em; letter-spacing: 0.08em; text-transform: uppercase; }
  p { margin: 0; }
  figure { display: flex; align-items: center; gap: 2em; margin: 1.4em 0 0; }
  img { flex: none; width: 24em; height: 12em; object-fit: contain; border: 1px solid ${hairline}; border-radius: 0.6em; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 0.4em 0; border-top: 1px solid ${hairline}; text-align: left; vertical-align: top; }
  th { width: 12em; font-weight: 400; }
  strong { font-size: 1.25em; }
  footer { margin-top: 1.6em; font-size: 0.85em; }
  th, footer, .soft { color: ${softInk}; }`;

// Line breaks would let a short list run over the page.
const shown = (text: string): string => escapeHtml(text.replace(/\s*\n\s*/g, ' · '));

const tableOf = (statements: Statement[]): string =>
  `<table>${statements.map(({ label, value }) => `<tr><th scope="row">${shown(label)}</th><td>${shown(value)}</td></tr>`).join('')}</table>`;

/** The proof-of-delivery sheet as a whole page that needs no script and no network. */
export function renderSheet({ language, company, title, copy, signature, sections, footnote }: SheetContent): string {
  const textLength = sections.flatMap(({ statements }) => statements).reduce((sum, { value }) => sum + value.length, 0);
  return `<!DOCTYPE html>
<html lang="${shown(language)}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${shown(title)}</title>
<style>${STYLE}</style>
</head>
<body style="font-size: ${textLength > ROOMY_TEXT_LENGTH ? 7 : 10}pt">
<header><div><p><strong>${shown(company)}</strong></p><h1>${shown(title)}</h1></div><p class="soft">${shown(copy)}</p></header>
<figure>
<img src="${shown(signature.uri)}" alt="${shown(signature.description)}">
<figcaption><p class="soft">${shown(signature.receiver.label)}</p><p><strong>${shown(signature.receiver.value)}</strong></p></figcaption>
</figure>
${sections.map(({ heading, statements }) => `<h2>${shown(heading)}</h2>${tableOf(statements)}`).join('\n')}
<footer>${shown(footnote)}</footer>
</body>
</html>`;
}
