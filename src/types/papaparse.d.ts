// @types/papaparse would bring Node's globals, which Hermes lacks, into all of src/.
declare module 'papaparse' {
  interface StepResult {
    data: string[];
    errors: { code: string }[];
    /** `cursor` is the index in the text after this row. */
    meta: { cursor: number };
  }

  export function parse(
    text: string,
    config: { delimiter: string; newline: string; step: (result: StepResult) => void },
  ): void;
}
