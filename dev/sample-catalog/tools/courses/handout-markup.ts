import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Handout, HandoutField, HandoutSection, HandoutTable } from './handout';
import { SLIDE_STYLE } from './slide-style';
import { escapeHtml, renderXhtml } from '../../manuscript';

const HANDOUT_CSS = readFileSync(path.join(__dirname, 'handout.css'), 'utf8');

/** Returns one `<article>` for each page, with an empty `.input` box wherever a form field belongs. */
export function renderHandout({ name, accentColor, pages }: Handout, slideDirectory: string): string {
  const articles = pages.map(
    (page, index) => `<article style="--accent: ${accentColor}">
      <header><small>${escapeHtml(name)}</small><h1>${escapeHtml(page.heading)}</h1>${renderXhtml(page.introduction)}</header>
      <main>${page.sections.map((section) => renderSection(section, slideDirectory)).join('')}</main>
      <footer><b>Cairnway</b>Page ${index + 1} of ${pages.length}</footer>
    </article>`,
  );
  return `${SLIDE_STYLE}<style>${HANDOUT_CSS}</style>${articles.join('')}`;
}

function renderSection(section: HandoutSection, slideDirectory: string): string {
  const { slide, heading, text, checklist, fields, table } = section;
  const parts = [
    slide && readFileSync(path.join(slideDirectory, slide), 'utf8'),
    heading && `<h2>${escapeHtml(heading)}</h2>`,
    text && renderXhtml(text),
    checklist?.map(renderCheckbox).join(''),
    fields && `<div class="fields">${fields.map(renderField).join('')}</div>`,
    table && renderTable(table),
  ];
  return `<section>${parts.join('')}</section>`;
}

function renderCheckbox(label: string): string {
  const text = escapeHtml(label);
  return `<div class="option"><div class="input checkbox" title="${text}"></div>${text}</div>`;
}

function renderField({ label, example, lineCount }: HandoutField): string {
  const hint = example ? `<small>Example: ${escapeHtml(example)}</small>` : '';
  return `<label>${escapeHtml(label)}${hint}</label>${renderTextBox(label, lineCount)}`;
}

function renderTable({ columnLabels, columnWidths, rowLabels, lineCount }: HandoutTable): string {
  const headerCells = columnLabels.map((label) => `<label>${escapeHtml(label)}</label>`);
  const bodyCells = rowLabels.flatMap((rowLabel) => [
    `<span>${escapeHtml(rowLabel)}</span>`,
    ...columnLabels.slice(1).map((columnLabel) => renderTextBox(`${rowLabel}: ${columnLabel}`, lineCount)),
  ]);
  return `<div class="table" style="grid-template-columns: ${columnWidths}">${[...headerCells, ...bodyCells].join('')}</div>`;
}

function renderTextBox(label: string, lineCount: number): string {
  const className = lineCount > 1 ? 'input multiline' : 'input';
  return `<div class="${className}" title="${escapeHtml(label)}" style="--line-count: ${lineCount}"></div>`;
}
