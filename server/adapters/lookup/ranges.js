import Papa from 'papaparse';
import {foldText} from '#contract';

const LINE_TYPES = new Map([
  ['FIJO', 'landline'],
  ['CPP', 'mobile'],
  ['MPP', 'mobile'],
]);
const NEEDED_COLUMNS = ['NUMERACION_INICIAL', 'NUMERACION_FINAL', 'MODALIDAD'];
const HEADER_LINE = /^.*MODALIDAD.*$/im;
const DELIMITER = /[,;\t|]/;

// Whole numbers as spreadsheets write them: 4000, 4,000, 4 000 or 4000.00.
const WHOLE_NUMBER = /^'?(\d+|\d{1,3}(?:[^\dEe]\d{3})+)(?:[.,]00?)?$/;

const labelOf = text =>
  foldText(text)
    .replaceAll('.', '')
    .trim()
    .replace(/[\s-]+/g, '_')
    .toUpperCase();

function findColumns(header) {
  const columns = new Map(header.map((text, index) => [labelOf(text), index]));
  const missing = NEEDED_COLUMNS.find(name => !columns.has(name));
  if (missing) {
    throw new Error(`It has no ${missing} column.`);
  }
  return columns;
}

function readRange(cells, columns, line) {
  const fault = message => new Error(`Line ${line}: ${message}`);
  const cell = name => cells[columns.get(name)]?.trim() ?? '';

  function digitsIn(name) {
    const [, whole] = WHOLE_NUMBER.exec(cell(name)) ?? [];
    if (!whole) {
      throw fault(
        `${name} is "${cell(name)}", not a whole number written in full.`,
      );
    }
    return whole.replace(/\D/g, '');
  }

  // Until July 2025 a bound was the last four digits, whose zeros spreadsheets drop.
  function bound(name) {
    const digits = digitsIn(name);
    const number =
      digits.length <= 4 && columns.has('SERIE')
        ? digitsIn('NIR') + digitsIn('SERIE') + digits.padStart(4, '0')
        : digits;
    if (number.length !== 10) {
      throw fault(`${name} gives ${number}, which is not ten digits.`);
    }
    return Number(number);
  }

  const first = bound('NUMERACION_INICIAL');
  const last = bound('NUMERACION_FINAL');
  if (last < first) {
    throw fault('The range ends before it begins.');
  }
  const lineType = LINE_TYPES.get(labelOf(cell('MODALIDAD')));
  if (!lineType) {
    throw fault(`MODALIDAD is "${cell('MODALIDAD')}", not FIJO, CPP or MPP.`);
  }
  return {first, last, lineType, line};
}

/**
 * Reads the regulator's CSV, in either layout.
 *
 * @returns {{first: number, last: number, lineType: string, line: number}[]}
 */
export function readRanges(text) {
  const header = HEADER_LINE.exec(text);
  if (!header) {
    throw new Error(
      'It has no MODALIDAD column. Use the CSV file itself, unzipped and in UTF-8.',
    );
  }
  const ranges = [];
  let line = text.slice(0, header.index).split('\n').length - 1;
  let columns;
  Papa.parse(text.slice(header.index).replace(/\r\n?/g, '\n'), {
    delimiter: DELIMITER.exec(header[0])?.[0],
    step({data: cells, errors: [malformed]}) {
      line += 1;
      if (!columns) {
        columns = findColumns(cells);
      } else if (malformed) {
        throw new Error(`Line ${line}: ${malformed.message}.`);
      } else if (cells.some(cell => cell.trim())) {
        ranges.push(readRange(cells, columns, line));
      }
    },
  });
  return ranges;
}
