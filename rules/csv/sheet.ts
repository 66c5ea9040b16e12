import { parse } from 'papaparse';
import { LIMITS } from '../item';
import { type Column, type Places, placesIn } from './columns';

const DELIMITERS = [',', ';', '\t'];
const ROWS_TO_SEARCH_FOR_HEADER = 30;

export interface SheetRow {
  /** As a spreadsheet numbers it, from 1. */
  number: number;
  cells: string[];
}

export interface Sheet {
  headings: string[];
  places: Places;
  rows: SheetRow[];
}

export interface SheetRefusal {
  refusal: 'tooLarge' | 'notUtf8' | 'noHeader' | 'noRows' | 'tooManyRows' | 'openQuote';
  row?: number;
}

export const isFilled = (cell: string): boolean => cell.trim() !== '';
export const cellIn = (cells: readonly string[], { places }: Sheet, column: Column): string =>
  cells[places[column] ?? -1] ?? '';

function findHeader(text: string) {
  for (const delimiter of DELIMITERS) {
    const { data } = parse<string[]>(text, { delimiter, newline: '\n', preview: ROWS_TO_SEARCH_FOR_HEADER });
    for (const [index, headings] of data.entries()) {
      const places = placesIn(headings, data.slice(index + 1));
      if (places) return { delimiter, number: index + 1, headings, places };
    }
  }
  return null;
}

function sheetIn(text: string): Sheet | SheetRefusal {
  const header = findHeader(text);
  if (!header) return { refusal: 'noHeader' };
  const rows: SheetRow[] = [];
  let number = 0;
  let refused: SheetRefusal | undefined;

  parse<string[]>(text, {
    delimiter: header.delimiter,
    newline: '\n',
    step({ data: cells, errors }, parser) {
      if (++number > header.number && cells.some(isFilled)) rows.push({ number, cells });
      // A broken quote swallows the rows after it, so nothing from there on can be trusted.
      if (errors.length > 0) refused = { refusal: 'openQuote', row: number };
      else if (rows.length > LIMITS.items) refused = { refusal: 'tooManyRows' };
      if (refused) parser.abort();
    },
  });
  return (
    refused ??
    (rows.length > 0 ? { headings: header.headings, places: header.places, rows } : { refusal: 'noRows' })
  );
}

export function readSheet(bytes: Uint8Array): Sheet | SheetRefusal {
  let text: string;
  try {
    text = new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return { refusal: 'notUtf8' };
  }
  return sheetIn(text.replace(/\r\n?/g, '\n'));
}

export const unusedHeadings = ({ headings, places }: Sheet): string[] =>
  headings.filter((heading, place) => isFilled(heading) && !Object.values(places).includes(place));
