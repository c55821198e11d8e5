import fc from 'fast-check';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { completeTask } from '@/utils/task';
import { isDamageError } from '../trackFileError';
import { XmlStream } from './XmlStream';
import { parseXmlText } from './xmlValues';

type XmlEvent = [path: string, text: string | null];
type XmlNode = Record<string, XmlNode[]> & { ':@'?: Record<string, string>; '#text'?: string };

const WHOLE_DOCUMENT_PARSER = new XMLParser({
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  removeNSPrefix: true,
  ignorePiTags: true,
  parseTagValue: false,
  htmlEntities: true,
});

function listEvents(nodes: XmlNode[], parentPath = ''): XmlEvent[] {
  return nodes.flatMap(({ ':@': attributes = {}, '#text': text, ...element }): XmlEvent[] => {
    if (text !== undefined) return [[parentPath, text]];
    const [[name, children]] = Object.entries(element);
    const path = `${parentPath}/${name}`;
    const values = Object.entries(attributes).map(([key, value]): XmlEvent => [
      `${path}/${key}`,
      value,
    ]);
    return [
      [`${path}/#start`, ''],
      ...values.filter(([, value]) => value !== ''),
      ...listEvents(children, path),
    ];
  });
}

function streamEvents(text: string, pieceLength: number): XmlEvent[] {
  const events: XmlEvent[] = [];
  const stream = new XmlStream(() => ({
    findListener: (path) => (value) => events.push([path, parseXmlText(value)]),
  }));
  for (let offset = 0; offset < text.length; offset += pieceLength) {
    completeTask(stream.write(text.slice(offset, offset + pieceLength)));
  }
  completeTask(stream.end());
  return events;
}

function isStreamAccepted(text: string): boolean {
  try {
    streamEvents(text, 500);
    return true;
  } catch (error) {
    if (isDamageError(error)) return false;
    throw error;
  }
}

/** Each "$" stands for a value. */
const POINT_TEMPLATES = [
  '<trkpt lat="$" lon=\'$\'/>',
  '<trkpt lat="$"><ele>$</ele></trkpt>\n',
  '<trkpt lat="$"><ele>\n  $\n</ele></trkpt>\n',
  '<trkpt><name>"$" it\'s</name><ns1:hr xmlns:ns1="$">$</ns1:hr></trkpt>',
  '<trkpt><name>$</name><ns22:hr xmlns:ns22="$">$</ns22:hr></trkpt>',
  '<trkpt><!-- <trkpt lat="$"/> --><?pi $?><desc><![CDATA[<b>$</b>]]></desc></trkpt>',
  '<g:trkpt g:lat = "$" ><a><b/>$<b>$</b></a></g:trkpt >',
  '</trkseg><trkseg>',
  '<wpt><trkpt lat="$"><ele>$</ele></trkpt>\n</wpt>',
  '<extensions><a>$</a></extensions>',
];

const value = fc
  .array(fc.constantFrom(...'07.-:aé山>=/$\\', 'a b', '&amp;', '&lt;', '&#233;'), { maxLength: 5 })
  .map((parts) => parts.join(''));
/** Each document uses few templates, so that shapes repeat often enough to get a pattern. */
const body = fc.subarray(POINT_TEMPLATES, { minLength: 1, maxLength: 5 }).chain((templates) => {
  const point = fc
    .tuple(fc.constantFrom(...templates), value, value)
    .map(([template, ...values]) => template.replace(/\$/g, () => values.pop() ?? '1'));
  return fc.array(point, { maxLength: 60, size: 'max' }).map((points) => points.join(''));
});

describe('XmlStream beside fast-xml-parser on the whole document', () => {
  it('gives the same start tags, attributes and text, wherever the input is cut', () => {
    fc.assert(
      fc.property(body, fc.integer({ min: 1, max: 600 }), (points, pieceLength) => {
        const text = `<gpx><trkseg>${points}</trkseg></gpx>`;
        const expectedEvents = listEvents(WHOLE_DOCUMENT_PARSER.parse(text));

        expect(streamEvents(text, pieceLength)).toEqual(expectedEvents);
      }),
      { seed: 11, numRuns: 150 },
    );
  });

  it('rejects each damaged document that the validator rejects', () => {
    const points = '<trkpt lat="47" lon="8"><ele>400</ele><name>a b</name></trkpt>\n'.repeat(8);
    const insertion = fc.constantFrom('', ...'<>"\'&/= x');

    fc.assert(
      fc.property(
        fc.noBias(fc.nat(points.length)),
        fc.nat(3),
        insertion,
        (offset, removedCount, inserted) => {
          const text = `<gpx>${points.slice(0, offset)}${inserted}${points.slice(offset + removedCount)}</gpx>`;
          fc.pre(XMLValidator.validate(text) !== true);

          expect(isStreamAccepted(text)).toBe(false);
        },
      ),
      { seed: 12, numRuns: 400 },
    );
  });
});
