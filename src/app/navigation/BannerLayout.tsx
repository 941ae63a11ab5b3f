import type { ReactElement } from 'react';

export function renderWithBanner({ children }: { children: ReactElement }) {
  return children;
}
