import fc from 'fast-check';
import writeWorkbook from 'write-excel-file/universal';
import { setUpTestServer } from '../../../test/support/testServer';
import { IMPORTERS } from '../../src/imports/imports.service';
import { createImporter } from './importer';

const server = setUpTestServer();
const importTable = createImporter(server);

/** For each kind: the clean table, and the same records as a person might write them. */
const TABLES = {
  zones: [
    ['name', 'South Delhi'],
    ['Zone Name', 'South  Delhi'],
  ],
  staff: [
    [
      'email,name,role,zone,phone',
      'asha@badlo.example,आशा देवी,agent,South Delhi,+919000000001',
    ],
    [
      'E-mail ID,Full Name,Designation,ZONE,Mobile No.',
      'Asha@Badlo.example,आशा देवी,Field Agent,south delhi,090000 00001',
    ],
  ],
  riders: [
    ['ref,name,phone,partner,consent', '007,रमेश यादव,0042,Yamuna,yes'],
    [
      'Rider ID,Rider Name,Mobile,Partner Fleet,Consent',
      "'007,रमेश यादव,+91 81234-50042,YAMUNA,Y",
    ],
  ],
  vehicles: [
    [
      'registration,type,slots,zone,rider,status',
      'DL 1ER 0123,e_rickshaw,2,South Delhi,007,in_repair',
    ],
    [
      'Reg No,Vehicle Type,No. of Slots,Zone,Rider Ref,Status',
      'dl 1er 0123,E-Rickshaw,2.0,South Delhi,007,In Repair',
    ],
  ],
  batteries: [
    ['serial,status,registration,slot', 'BX77120,in_vehicle,DL 1ER 0123,1'],
    [
      'Serial Number,Status,Vehicle No,Slot No',
      'bx77120,In Vehicle,DL01ER123,१',
    ],
  ],
  keyfobs: [
    ['uid,source,status,rider', '12345E10,partner,active,007'],
    ['Fob UID,Source,Status,Rider ID', '12:34:5e:10,Partner Fleet,Active,007'],
  ],
};

const splitCells = lines => lines.map(line => line.split(','));
const joinRows = (rows, delimiter = ',', lineEnd = '\n') =>
  rows.map(cells => cells.join(delimiter)).join(lineEnd);
const toWorkbook = async rows => (await writeWorkbook(rows).toBlob()).stream();

const FILE_VARIANTS = {
  'a byte-order mark and CRLF': rows =>
    `\ufeff${joinRows(rows, ',', '\r\n')}\r\n`,
  'semicolons and quotes': rows =>
    joinRows(
      rows.map(cells => cells.map(cell => `"${cell}"`)),
      ';',
    ),
  'UTF-16 with tabs': rows =>
    Buffer.from(`\ufeff${joinRows(rows, '\t', '\r\n')}`, 'utf16le'),
  'a title and blank rows': ([header, ...rows]) =>
    joinRows([['Fleet export', ' January'], [], header, ['', ''], ...rows, []]),
  'reversed columns': rows => joinRows(rows.map(cells => cells.toReversed())),
};

describe.each(Object.entries(TABLES))(
  '%s',
  (kind, [cleanLines, informalLines]) => {
    const rows = splitCells(cleanLines);
    const UNCHANGED = {
      createdCount: 0,
      updatedCount: 0,
      unchangedCount: 1,
      ignoredColumns: [],
    };

    test('informal headings and values give the record of the clean file', async () => {
      expect(await importTable(kind, informalLines.join('\n'))).toMatchObject({
        createdCount: 1,
        ignoredColumns: [],
      });
      expect(await importTable(kind, cleanLines.join('\n'))).toMatchObject(
        UNCHANGED,
      );
    });

    test.each(Object.entries(FILE_VARIANTS))(
      'a file with %s reads like the clean one',
      async (_description, buildFile) => {
        await importTable(kind, joinRows(rows));
        expect(await importTable(kind, buildFile(rows))).toMatchObject(
          UNCHANGED,
        );
      },
    );

    test('a workbook with a title reads like the clean file', async () => {
      await importTable(kind, joinRows(rows));
      expect(
        await importTable(kind, await toWorkbook([['Fleet export'], ...rows]), {
          extension: 'xlsx',
        }),
      ).toMatchObject(UNCHANGED);
    });
  },
);

test('ignored columns are named', async () => {
  expect(
    (await importTable('zones', 'S.No,name,Manager\n1,West,Someone'))
      .ignoredColumns,
  ).toEqual(['S.No', 'Manager']);
});

test.each([
  ['a missing column', 'batteries', 'serial\nBX1', 'Missing: status'],
  [
    'a repeated column',
    'zones',
    'name,Name\nA,B',
    'Line 1, column name: appears more than once',
  ],
  [
    'two headings that could be the serial',
    'batteries',
    'Serial No,Battery ID,Status\n1,BX1,faulty',
    'appears more than once (Serial No, Battery ID)',
  ],
  [
    'a row that ends before its rider',
    'vehicles',
    'registration,type,slots,zone,rider\nA1,cargo,1,West',
    'column rider: is missing',
  ],
  [
    'scientific notation',
    'batteries',
    'serial,status\n\n1.23E+14,faulty',
    'Line 3, column serial: a spreadsheet turned this into scientific notation',
  ],
  [
    'a name in Windows-1252',
    'zones',
    Buffer.from('name\nRené', 'latin1'),
    'is garbled',
  ],
  ['Hindi saved as question marks', 'zones', 'name\n???? ?????', 'is garbled'],
  [
    'an unquoted comma',
    'riders',
    'ref,name,phone\nR1,Yadav, Ramesh,1234',
    'Line 2: has more cells than the header',
  ],
  [
    'a phone suffix without its zeros',
    'riders',
    'ref,name,phone\nR1,Ramesh,42',
    'dropped leading zeros',
  ],
  [
    'two phone numbers',
    'riders',
    'ref,name,phone\nR1,Ramesh,8123456789 / 9123456780',
    'is not one phone number',
  ],
  [
    'an ambiguous vehicle type',
    'vehicles',
    'registration,type,slots,zone\nA1,3W,1,West',
    '"3W" is not one of',
  ],
  [
    'a quote that is never closed',
    'zones',
    'name\n"North\nSouth',
    'Quote Not Closed',
  ],
])(
  '%s is refused with its cause',
  async (_description, kind, content, expectedMessage) => {
    await expect(importTable(kind, content)).rejects.toThrow(expectedMessage);
  },
);

test('a serial that a workbook holds as a rounded number is refused', async () => {
  const workbook = await toWorkbook([
    ['serial', 'status'],
    [1234567890123450000, 'faulty'],
  ]);
  await expect(
    importTable('batteries', workbook, { extension: 'xlsx' }),
  ).rejects.toThrow('lost digits');
});

test('a serial that a workbook holds as a date is refused', async () => {
  const workbook = await toWorkbook([
    ['serial', 'status'],
    [{ value: new Date(), format: 'dd-mm-yyyy' }, 'faulty'],
  ]);
  await expect(
    importTable('batteries', workbook, { extension: 'xlsx' }),
  ).rejects.toThrow('into a date');
});

test('any text in any cell is imported or refused by line, and never reaches SQL as an error', async () => {
  const anyCell = fc.oneof(
    fc.string(),
    fc.string({ unit: 'binary' }),
    fc.constantFrom(
      '\0',
      '',
      '1e999',
      "'; DROP TABLE zones; --",
      'x'.repeat(500),
    ),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.constantFrom(...Object.keys(IMPORTERS)),
      fc.nat(),
      anyCell,
      async (kind, columnIndex, cell) => {
        const [header, row] = splitCells(TABLES[kind][0]);
        const content = joinRows([
          header,
          row.with(columnIndex % row.length, `"${cell.replaceAll('"', '""')}"`),
        ]);
        const outcome = await importTable(kind, content, {
          isDryRun: true,
        }).then(
          () => 'imported',
          error => error.message,
        );
        expect(outcome).toMatch(/^(imported$|Line \d)/);
      },
    ),
    { numRuns: 150 },
  );
});
