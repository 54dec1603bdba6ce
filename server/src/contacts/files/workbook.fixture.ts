import { strToU8, zipSync } from 'fflate';

type Cell = string | number;

function sheetXml(rows: Cell[][]): string {
  const cellXml = (cell: Cell, column: number, row: number): string => {
    const at = `r="${String.fromCharCode(65 + column)}${row + 1}"`;
    return typeof cell === 'number'
      ? `<c ${at}><v>${cell}</v></c>`
      : `<c ${at} t="inlineStr"><is><t>${cell}</t></is></c>`;
  };
  const filled = rows.map((cells, row) =>
    cells.length > 0
      ? `<row r="${row + 1}">${cells.map((cell, column) => cellXml(cell, column, row)).join('')}</row>`
      : '',
  );
  return `<worksheet><sheetData>${filled.join('')}</sheetData></worksheet>`;
}

/** The least that makes an .xlsx file, for tests. */
export function workbookOf(sheets: Record<string, Cell[][]>): Buffer {
  const names = Object.keys(sheets);
  const type = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships/worksheet';
  const listed = names.map((name, index) => `<sheet name="${name}" r:id="s${index}"/>`);
  const links = names.map(
    (_, index) => `<Relationship Id="s${index}" Type="${type}" Target="s${index}.xml"/>`,
  );
  const parts = {
    'xl/workbook.xml': `<workbook><sheets>${listed.join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${links.join('')}</Relationships>`,
    ...Object.fromEntries(Object.values(sheets).map((rows, index) => [`xl/s${index}.xml`, sheetXml(rows)])),
  };
  return Buffer.from(
    zipSync(Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)]))),
  );
}
