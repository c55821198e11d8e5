import fc from 'fast-check';
import { XMLParser } from 'fast-xml-parser';
import { skipYield } from '@/utils/task';
import { buildFilePoints, buildGpx, buildTcx, importTrack } from '@test/builders/trackFiles';
import { readXml, type XmlRule } from './readXml';

const POINTS = buildFilePoints(120, (index) => ({ altM: 400 + index, heartRate: 90 + index }));
const DECLARATIONS = Array.from({ length: 5000 }, (_, index) => ` xmlns:p${index}="tpx"`).join('');
const DECOY = '<trkpt lat="1" lon="1"/><Trackpoint/>';

async function* encodePieces(text: string, pieceSize: number) {
  const bytes = new TextEncoder().encode(text);
  for (let offset = 0; offset < bytes.length; offset += pieceSize) {
    yield bytes.subarray(offset, offset + pieceSize);
  }
}

/** Returns the `id` and the `src` of each `trkpt`, in document order. */
async function streamValues(text: string, pieceSize: number): Promise<string[]> {
  const values: string[] = [];
  const rules: XmlRule[] = [[/\/trkpt\/(@id|src\/#text)$/, (value) => values.push(value)]];
  await readXml(encodePieces(text, pieceSize), () => ({ rules }), skipYield);
  return values;
}

function insertBeforePoints(text: string, insertion: string): string {
  return text.replace(/<trkpt|<Trackpoint/, (tag) => insertion + tag);
}

describe('readXml', () => {
  it('reads the same values as fast-xml-parser does from the whole document', async () => {
    const value = fc.stringMatching(/^[0-9aTZé山.:+-]{1,6}$/);
    const content = fc.oneof(
      value,
      value.map((text) => `<![CDATA[${text}]]>`),
    );
    const filler = fc.constantFrom(
      '',
      '\n  ',
      `<!--5${DECOY}5-->`,
      '<?pi 7?>',
      '<ns3:a b2="4">5</ns3:a>',
    );
    const point = fc
      .tuple(value, filler, content)
      .map(([id, before, name]) => `<trkpt id="${id}">${before}<src>${name}</src></trkpt>`);
    const parser = new XMLParser({ ignoreAttributes: false, parseTagValue: false });

    await fc.assert(
      fc.asyncProperty(
        fc.array(point, { minLength: 2 }),
        fc.integer({ min: 1, max: 40 }),
        async (points, pieceSize) => {
          const text = `<gpx>${points.join('')}</gpx>`;
          const parsedPoints: Record<string, string>[] = parser.parse(text).gpx.trkpt;

          expect(await streamValues(text, pieceSize)).toEqual(
            parsedPoints.flatMap((parsed) => [parsed['@_id'], parsed.src]),
          );
        },
      ),
      { seed: 11 },
    );
  });

  it('keeps the values of each point when no shape repeats', async () => {
    const names = Array.from({ length: 600 }, (_, index) => `${'a'.repeat(index)}${index}`);
    const points = names.map((name) => `<trkpt><src>${name}</src></trkpt>`);

    expect(await streamValues(`<gpx>${points.join('')}</gpx>`, 4096)).toEqual(names);
  });
});

describe.each([
  ['GPX', buildGpx(POINTS)],
  ['TCX', buildTcx([{ tracks: [POINTS] }])],
])('a %s file saved another way', (_format, text) => {
  it.each([
    ['a byte order mark', `\uFEFF${text}`],
    ['white space before the declaration', `\n   ${text}`],
    ['no declaration', text.replace(/<\?xml.*\n/, '')],
    ['a document type', text.replace('?>', '?><!DOCTYPE root SYSTEM "root1.dtd">')],
    ['CRLF line ends', text.replaceAll('\n', '\r\n')],
    ['single quotes', text.replaceAll('"', "'")],
    ['no line ends', text.replaceAll('\n', ' ').replace(/>\s+</g, '><')],
    ['tab indentation', text.replaceAll('><', '>\n\t\t<')],
    ['a prefix on every tag', text.replace(/<(\/?)(\w+[\s>])/g, '<$1g1:$2')],
    ['upper-case tags', text.replace(/<\/?\w+/g, (tag) => tag.toUpperCase())],
    ['values in CDATA', text.replace(/>([^<\n]+)</g, '><![CDATA[$1]]><')],
    ['zero bytes after the root', text + '\0'.repeat(20_000)],
    ['accents in a name', insertBeforePoints(text, '<name>Zürichsee – 朝ラン 🏃</name>')],
    ['a point inside a comment', insertBeforePoints(text, `<!-- ${DECOY} -->`)],
    [
      'points inside a long CDATA section',
      insertBeforePoints(text, `<desc><![CDATA[${DECOY.repeat(2000)}]]></desc>`),
    ],
    [
      'a long text node',
      insertBeforePoints(text, `<desc>${'up &amp; "down" '.repeat(5000)}</desc>`),
    ],
    ['a long attribute', insertBeforePoints(text, `<link href="${'Ab0='.repeat(20_000)}"/>`)],
    ['thousands of prefix declarations', text.replace(' xmlns=', `${DECLARATIONS} xmlns=`)],
    ['many unknown elements', insertBeforePoints(text, `<a>${'<b><c>1</c></b>'.repeat(3000)}</a>`)],
  ])('gives the same track with %s', async (_change, changedText) => {
    expect(await importTrack(changedText)).toEqual(await importTrack(text));
  });
});
