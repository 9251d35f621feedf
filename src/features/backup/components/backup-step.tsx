import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';
import { ScreenTitle } from '@/components/screen-title';
import { useAnnouncement } from '@/hooks/use-announcement';
import { useOverlayStore } from '@/store/stores';
import type { TaskFailure } from '../hooks/use-backup-task';
import { ArchiveIllustration, type ArchiveSymbol } from './archive-illustration';
import { FailureBanner } from './failure-banner';

type BackupStepProps = PropsWithChildren<{
  title: string;
  message: string;
  footer: ReactNode;
  symbol?: ArchiveSymbol;
  /** Takes the illustration's position, where it is in view on the smallest phone. */
  failure?: TaskFailure | null;
}>;

/** One step of the Export or Restore screen. */
export function BackupStep({ title, message, footer, symbol, failure, children }: BackupStepProps) {
  const recordTransition = useOverlayStore((state) => state.recordTransition);
  // Each step's button replaces the last one's, where the second press of a double tap would land.
  useEffect(() => recordTransition(), [recordTransition]);
  useAnnouncement(failure ? undefined : title);

  return (
    <ScreenLayout header={<ScreenHeader />} footer={footer}>
      {failure && <FailureBanner failure={failure} />}
      {!failure && symbol && <ArchiveIllustration symbol={symbol} />}
      <ScreenTitle title={title} subtitle={message} />
      {children}
    </ScreenLayout>
  );
}
