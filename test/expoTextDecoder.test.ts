import { TextDecoder as ExpoTextDecoder } from 'expo/src/winter/TextDecoder';
import fc from 'fast-check';

const asciiRun = fc.string({ maxLength: 120, size: 'max' }).map((text) => Buffer.from(text));
const otherBytes = fc.constantFrom(
  ...['é', '山', '🏃'].map((text) => Buffer.from(text)),
  Buffer.of(0x80),
  Buffer.of(0xff),
);
const content = fc
  .array(fc.tuple(otherBytes, asciiRun))
  .map((parts) => Uint8Array.from(Buffer.concat(parts.flat())));

describe("Expo's patched TextDecoder", () => {
  it("gives the text of Node's, at any alignment and wherever the input is cut", () => {
    fc.assert(
      fc.property(content, fc.nat(3), fc.nat(400), (buffer, byteOffset, cutIndex) => {
        const bytes = buffer.subarray(byteOffset);
        const decoder = new ExpoTextDecoder();

        const text =
          decoder.decode(bytes.subarray(0, cutIndex), { stream: true }) +
          decoder.decode(bytes.subarray(cutIndex));

        expect(text).toBe(new TextDecoder().decode(bytes));
      }),
      { seed: 13, numRuns: 500 },
    );
  });
});
