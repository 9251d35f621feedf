import type { PropsWithChildren } from 'react';
import { RowGroup } from '@/components/row-group';
import { Section } from '@/components/section';

export function SettingsGroup({ label, children }: PropsWithChildren<{ label: string }>) {
  return (
    <Section label={label}>
      <RowGroup>{children}</RowGroup>
    </Section>
  );
}
