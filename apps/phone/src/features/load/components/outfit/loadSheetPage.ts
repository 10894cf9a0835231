type Cells = readonly string[];

export interface LoadSheet {
  language: string;
  title: string;
  intro: readonly string[];
  verdict: string;
  columns: Cells;
  figures: readonly Cells[];
  notes: readonly string[];
  lists: readonly { heading: string; rows: readonly Cells[] }[];
  disclaimer: string;
}

const tag = (name: string, text: string) =>
  `<${name}>${text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`)}</${name}>`;
const each = (name: string, texts: readonly string[]) =>
  texts.map((text) => tag(name, text)).join('');
const rowsOf = (rows: readonly Cells[]) =>
  rows.map((cells) => `<tr>${each('td', cells)}</tr>`).join('');

/** Longer packing lists are set smaller, so that some 200 lines still print on one page. */
const listStyleFor = (lines: number) =>
  lines <= 50
    ? 'columns:15em 2;font-size:9pt'
    : lines <= 100
      ? 'columns:15em 3;font-size:7.5pt'
      : 'columns:12em 5;font-size:5.5pt';

const style = `@page{margin:12mm}
body{font:10pt/1.3 system-ui,sans-serif;max-width:186mm;margin:auto;padding:1em;overflow-wrap:anywhere}
h1{font-size:16pt;margin:0}h2{font-size:12pt;margin:.7em 0 .3em}h3{font-size:1em;margin:.6em 0 0;break-after:avoid}
p{margin:.15em 0}small{display:block;font-size:8pt}table{width:100%;border-collapse:collapse}tr{break-inside:avoid}
td,th{padding:.1em 0 .1em .6em;text-align:right;white-space:nowrap;vertical-align:top;border-bottom:.3pt solid silver}
td:first-child,th:first-child{padding-left:0;text-align:left;white-space:normal}
aside,section{margin:.7em 0}footer{font-weight:bold}`;

/** A page that needs nothing else to be read or printed, in any script. */
export function loadSheetPage(sheet: LoadSheet): string {
  const lines = sheet.lists.reduce((sum, { rows }) => sum + rows.length + 2, 0);
  const lists = sheet.lists.map(
    ({ heading, rows }) => `${tag('h3', heading)}<table>${rowsOf(rows)}</table>`,
  );
  return `<!doctype html>
<html lang="${sheet.language}"><meta charset="utf-8"><meta name="viewport" content="width=device-width">
${tag('title', sheet.title)}<style>${style}</style>
${tag('h1', sheet.title)}${each('p', sheet.intro)}${tag('h2', sheet.verdict)}
<table><tr>${each('th', sheet.columns)}</tr>${rowsOf(sheet.figures)}</table>
<aside>${each('small', sheet.notes)}</aside>
<section style="${listStyleFor(lines)}">${lists.join('')}</section>
${tag('footer', sheet.disclaimer)}</html>`;
}
