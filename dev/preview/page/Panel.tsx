import type { ReactNode } from 'react';

interface PanelProps {
  title: string;
  error?: Error | null;
  children: ReactNode;
}

export function Panel({ title, error, children }: PanelProps) {
  return (
    <section aria-label={title} className="panel">
      <h2>{title}</h2>
      {children}
      {error && <p role="alert">{error.message}</p>}
    </section>
  );
}
