import { useAnnouncement } from '@/hooks/use-announcement';
import { Typography } from './typography';

type FieldMessageProps = { message: string | undefined; tone?: 'error' | 'hint' };

/** An error or hint beside a field, which a screen reader speaks when it appears. */
export function FieldMessage({ message, tone = 'error' }: FieldMessageProps) {
  useAnnouncement(message);
  if (!message) return null;

  return (
    <Typography role="alert" variant="caption" color={tone === 'error' ? 'danger' : 'accentText'}>
      {message}
    </Typography>
  );
}
