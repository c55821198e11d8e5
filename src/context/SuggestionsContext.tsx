import type React from 'react';

export const SuggestionsProvider: React.FC<React.PropsWithChildren> = ({ children }) => children;
