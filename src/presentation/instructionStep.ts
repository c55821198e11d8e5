/** The runs of one sentence. An object is a label that the athlete must find in another app. */
export type InstructionStep = readonly (string | { label: string })[];
