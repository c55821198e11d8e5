import { buildFilePoints, buildGpx, buildTcx, importTrack } from '@test/builders/trackFiles';

const POINTS = buildFilePoints(120, (index) => ({ altM: 400 + index, heartRate: 90 + index }));
const DECLARATIONS = Array.from({ length: 5000 }, (_, index) => ` xmlns:p${index}="tpx"`).join('');
const DISTINCT_ELEMENTS = Array.from({ length: 1100 }, (_, index) => `<a${index}/>`).join('');
const POINT_ELEMENTS = '<trkpt lat="1" lon="1"/><Trackpoint/>';

function insertBeforePoints(text: string, insertion: string): string {
  return text.replace(/<trkpt|<Trackpoint/, (tag) => insertion + tag);
}

describe.each([
  ['GPX', buildGpx(POINTS)],
  ['TCX', buildTcx([{ tracks: [POINTS] }])],
])('a %s file saved another way', (_format, text) => {
  it.each([
    ['a byte order mark', `\uFEFF${text}`],
    ['white space before the declaration', `\n   ${text}`],
    ['no declaration', text.replace(/<\?xml.*\n/, '')],
    ['a document type', text.replace('?>', '?><!DOCTYPE root SYSTEM "root1.dtd">')],
    ['declarations in a document type', text.replace('?>', '?><!DOCTYPE a [<!ELEMENT a (b)>]>')],
    ['decimal commas', text.replaceAll('47.', '47,')],
    ['CRLF line ends', text.replaceAll('\n', '\r\n')],
    ['single quotes', text.replaceAll('"', "'")],
    ['no line ends', text.replaceAll('\n', ' ').replace(/>\s+</g, '><')],
    ['tab indentation', text.replaceAll('><', '>\n\t\t<')],
    ['a prefix on every tag', text.replace(/<(\/?)(\w+[\s>])/g, '<$1g1:$2')],
    ['upper-case tags', text.replace(/<\/?\w+/g, (tag) => tag.toUpperCase())],
    ['values in CDATA', text.replace(/>([^<\n]+)</g, '><![CDATA[$1]]><')],
    ['zero bytes after the root', text + '\0'.repeat(20_000)],
    ['accents in a name', insertBeforePoints(text, '<name>Zürichsee – 朝ラン 🏃</name>')],
    ['a point inside a comment', insertBeforePoints(text, `<!-- ${POINT_ELEMENTS} -->`)],
    [
      'points inside a long CDATA section',
      insertBeforePoints(text, `<desc><![CDATA[${POINT_ELEMENTS.repeat(2000)}]]></desc>`),
    ],
    [
      'a long text node',
      insertBeforePoints(text, `<desc>${'up &amp; "down" '.repeat(5000)}</desc>`),
    ],
    ['a long attribute', insertBeforePoints(text, `<link href="${'Ab0='.repeat(20_000)}"/>`)],
    ['thousands of prefix declarations', text.replace(' xmlns=', `${DECLARATIONS} xmlns=`)],
    ['an element named like a root', insertBeforePoints(text, '<src><gpx></gpx>text</src>')],
    ['angle brackets in an attribute', insertBeforePoints(text, '<link href="a>b<c"/>')],
    ['an element named like a method', insertBeforePoints(text, '<valueOf>1</valueOf>')],
    ['more distinct tags than are cached', insertBeforePoints(text, DISTINCT_ELEMENTS)],
    ['many unknown elements', insertBeforePoints(text, `<a>${'<b><c>1</c></b>'.repeat(3000)}</a>`)],
  ])('gives the same track with %s', async (_change, changedText) => {
    expect(await importTrack(changedText)).toEqual(await importTrack(text));
  });
});
