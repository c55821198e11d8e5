import type { ReactNode } from 'react';

export interface Prompt {
  title: string;
  message?: string;
  content?: ReactNode;
  choices: readonly string[];
}

interface OpenPrompt extends Prompt {
  onAnswer: (choice: string | null) => void;
}

let openPrompt: OpenPrompt | null = null;
const listeners = new Set<() => void>();

function setOpenPrompt(prompt: OpenPrompt | null): void {
  openPrompt = prompt;
  listeners.forEach((listener) => listener());
}

export function getOpenPrompt(): OpenPrompt | null {
  return openPrompt;
}

export function subscribeToPrompts(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Shows a stand-in for a system dialog. Resolves the chosen label, or null when dismissed. */
export function showPrompt(prompt: Prompt): Promise<string | null> {
  return new Promise((resolve) => {
    const onAnswer = (choice: string | null): void => {
      setOpenPrompt(null);
      resolve(choice);
    };
    setOpenPrompt({ ...prompt, onAnswer });
  });
}
