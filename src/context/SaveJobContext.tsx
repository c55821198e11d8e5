import type React from 'react';

export const SaveJobProvider: React.FC<React.PropsWithChildren> = ({ children }) => children;
