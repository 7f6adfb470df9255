import type { Cell, Row } from 'write-excel-file/node';
import type { StatementLine } from '@/domain/contracts/companies';
import type { Language } from '@/domain/enums';
import { sumMoney } from '@/domain/money';
import {
  DAY_MS,
  getMoscowMonthRange,
  MINUTE_MS,
  MOSCOW_OFFSET_MINUTES,
  toEpochMs,
} from '@/domain/moscow-time';
import type { ServerContext } from '@/server/context';
import { getCompany } from './load-companies';
import { listStatementLines } from './statement';
import { STATEMENT_LABELS, type StatementLabels } from './statement-labels';
import { writeWorkbook } from './write-workbook';

const MONEY_FORMAT = '#,##0.00';
const TRIP_COLUMNS = [
  ['date', 22],
  ['order', 10],
  ['car', 11],
  ['employee', 28],
  ['rider', 28],
  ['origin', 46],
  ['destination', 46],
  ['class', 12],
  ['costCenter', 22],
  ['fare', 16],
] as const;
const FARE_COLUMN_LETTER = 'J';

const createBoldCell = (value: string): Cell => ({ value, fontWeight: 'bold' });
const sumFares = (lines: StatementLine[]) => sumMoney(lines.map((line) => line.fare));

/** The text format keeps a value such as `=1+1` from becoming a formula, even when the cell is edited. */
function createTextCell(value: string | null): Cell {
  return value ? { value, format: '@' } : null;
}

/** A spreadsheet date has no time zone, and the writer stores a Date's UTC fields. */
function createMoscowDateCell(epochMs: number, format: string): Cell {
  return { value: new Date(epochMs + MOSCOW_OFFSET_MINUTES * MINUTE_MS), format, align: 'left' };
}

function createTripRow(line: StatementLine, labels: StatementLabels): Row {
  const employeeName = line.employeeName ?? labels.deletedEmployee;
  const textCells = [
    employeeName,
    line.riderName ?? (line.class === 'delivery' ? null : line.employeeName),
    line.originAddress,
    line.destAddress,
    labels.classes[line.class],
    line.costCenter,
  ].map(createTextCell);
  return [
    createMoscowDateCell(toEpochMs(line.pickupAt), 'dd.mm.yyyy hh:mm'),
    line.orderNumber,
    line.carNumber,
    ...textCells,
    { value: line.fare, format: MONEY_FORMAT },
  ];
}

function createTripsSheet(lines: StatementLine[], labels: StatementLabels) {
  const lastRowNumber = lines.length + 1;
  const totalCell: Cell = {
    value: sumFares(lines),
    // SUBTOTAL follows the filter, so choosing one cost center shows its own total.
    formula: `SUBTOTAL(9,${FARE_COLUMN_LETTER}1:${FARE_COLUMN_LETTER}${lastRowNumber})`,
    format: MONEY_FORMAT,
    fontWeight: 'bold',
  };
  return {
    sheet: labels.tripsSheet,
    data: [
      TRIP_COLUMNS.map(([key]) => createBoldCell(labels[key])),
      ...lines.map((line) => createTripRow(line, labels)),
      [createBoldCell(labels.total), ...Array<Cell>(TRIP_COLUMNS.length - 2).fill(null), totalCell],
    ],
    columns: TRIP_COLUMNS.map(([, width]) => ({ width })),
    autoFilter: { from: { row: 1, column: 1 }, to: { row: lastRowNumber, column: TRIP_COLUMNS.length } },
    stickyRowsCount: 1,
    orientation: 'landscape' as const,
  };
}

function createCostCenterRows(lines: StatementLine[], labels: StatementLabels): Row[] {
  const totals = new Map<string, number>();
  for (const line of lines) {
    const costCenter = line.costCenter || labels.noCostCenter;
    totals.set(costCenter, sumMoney([totals.get(costCenter) ?? 0, line.fare]));
  }
  return [...totals].map(([costCenter, total]) => [
    createTextCell(costCenter),
    { value: total, format: MONEY_FORMAT },
  ]);
}

function createSummarySheet(
  lines: StatementLine[],
  labels: StatementLabels,
  heading: { operatorName: string; companyName: string; month: string },
) {
  const { start, end } = getMoscowMonthRange(heading.month);
  const data: Row[] = [
    [labels.operator, createTextCell(heading.operatorName)],
    [labels.company, createTextCell(heading.companyName)],
    [labels.periodStart, createMoscowDateCell(start.getTime(), 'dd.mm.yyyy')],
    [labels.periodEnd, createMoscowDateCell(end.getTime() - DAY_MS, 'dd.mm.yyyy')],
    [labels.tripCount, { value: lines.length, align: 'left' }],
    [],
    [createBoldCell(labels.costCenter), { value: labels.fare, fontWeight: 'bold', align: 'right' }],
    ...createCostCenterRows(lines, labels),
    [createBoldCell(labels.total), { value: sumFares(lines), format: MONEY_FORMAT, fontWeight: 'bold' }],
  ];
  return { sheet: labels.summarySheet, data, columns: [{ width: 30 }, { width: 40 }] };
}

export async function createStatementWorkbook(
  context: ServerContext,
  companyId: string,
  month: string,
  language: Language,
): Promise<Uint8Array<ArrayBuffer>> {
  const [company, lines] = await Promise.all([
    getCompany(context, companyId, context.now()),
    listStatementLines(context, companyId, month),
  ]);
  const labels = STATEMENT_LABELS[language];
  const heading = { operatorName: context.config.operatorName, companyName: company.name, month };
  return writeWorkbook([createTripsSheet(lines, labels), createSummarySheet(lines, labels, heading)]);
}
