import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { PDFDocument, PDFHexString, PDFName, type PDFField, type PDFPage } from '@cantoo/pdf-lib';
import type { Page } from '@playwright/test';

import { runWithDesignPage, setPageMarkup } from '../design-renderer';
import { getOutputPath, listCourseSources } from './course-files';
import { readHandout } from './handout';
import { renderHandout } from './handout-markup';

interface InputBox {
  label: string;
  isCheckbox: boolean;
  isMultiline: boolean;
  /** Measured from the top left corner of the page. */
  boundsPx: { left: number; bottom: number; width: number; height: number };
}

interface PageLayout {
  overflowPx: number;
  inputBoxes: InputBox[];
}

const POINTS_PER_PX = 0.75;
const FIELD_FONT_SIZE_PT = 10;
const FIELD_PADDING_PX = 2;
/** The printed page already shows each box, so pdf-lib's default fill and border are turned off. */
const TRANSPARENT_WIDGET = { backgroundColor: undefined, borderColor: undefined, borderWidth: 0 };

/** Chromium prints no form fields, so pdf-lib adds one over each box of the printed layout. */
async function buildHandout(page: Page, yamlPath: string): Promise<void> {
  const handout = await readHandout(yamlPath);
  await setPageMarkup(page, renderHandout(handout, path.dirname(yamlPath)));
  const pdf = await PDFDocument.load(await page.pdf({ preferCSSPageSize: true, printBackground: true, tagged: true }));
  pdf.setTitle(handout.name);
  registerFieldFont(pdf);

  for (const [pageIndex, { overflowPx, inputBoxes }] of (await measurePages(page)).entries()) {
    if (overflowPx > 0) throw new Error(`page ${pageIndex + 1} of "${yamlPath}" overflows by ${overflowPx}px`);
    for (const [boxIndex, box] of inputBoxes.entries()) {
      const field = addFormField(pdf.getPage(pageIndex), `field-${pageIndex}-${boxIndex}`, box);
      // TU is the field name that screen readers announce.
      field.acroField.dict.set(PDFName.of('TU'), PDFHexString.fromText(box.label));
    }
  }
  await writeFile(getOutputPath(yamlPath, '.pdf'), await pdf.save());
}

/** The PDF specification requires the fields' font in the form's default resources (DR), which pdf-lib omits. */
function registerFieldFont(pdf: PDFDocument): void {
  const form = pdf.getForm();
  const font = form.getDefaultFont();
  form.acroForm.dict.set(PDFName.of('DR'), pdf.context.obj({ Font: { [font.name]: font.ref } }));
}

function measurePages(page: Page): Promise<PageLayout[]> {
  return page.locator('article').evaluateAll((articles) =>
    articles.map((article) => ({
      overflowPx: article.scrollHeight - article.clientHeight,
      inputBoxes: [...article.querySelectorAll<HTMLElement>('.input')].map((input) => {
        const { left, bottom, width, height } = input.getBoundingClientRect();
        return {
          label: input.title,
          isCheckbox: input.classList.contains('checkbox'),
          isMultiline: input.classList.contains('multiline'),
          boundsPx: { left, bottom: bottom - article.getBoundingClientRect().top, width, height },
        };
      }),
    })),
  );
}

function addFormField(pdfPage: PDFPage, name: string, { isCheckbox, isMultiline, boundsPx }: InputBox): PDFField {
  const form = pdfPage.doc.getForm();
  const widget = {
    ...TRANSPARENT_WIDGET,
    x: (boundsPx.left + FIELD_PADDING_PX) * POINTS_PER_PX,
    y: pdfPage.getHeight() - (boundsPx.bottom - FIELD_PADDING_PX) * POINTS_PER_PX,
    width: (boundsPx.width - 2 * FIELD_PADDING_PX) * POINTS_PER_PX,
    height: (boundsPx.height - 2 * FIELD_PADDING_PX) * POINTS_PER_PX,
  };
  if (isCheckbox) {
    const checkbox = form.createCheckBox(name);
    checkbox.addToPage(pdfPage, widget);
    return checkbox;
  }
  const textField = form.createTextField(name);
  if (isMultiline) textField.enableMultiline();
  textField.addToPage(pdfPage, widget);
  textField.setFontSize(FIELD_FONT_SIZE_PT);
  return textField;
}

void runWithDesignPage(async (page) => {
  for (const yamlPath of await listCourseSources('.yaml')) await buildHandout(page, yamlPath);
});
