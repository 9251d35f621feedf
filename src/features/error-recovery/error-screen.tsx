import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { MessageScreen } from '@/components/message-screen';
import { NewerFormatError } from '@/db/format-version';

/** Replaces the app after a render error. It uses no store, because opening them may have failed. */
export function ErrorScreen({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const errorKind = error instanceof NewerFormatError ? 'newerFormat' : 'renderError';

  return (
    <MessageScreen
      icon="document-outline"
      title={t(`common.${errorKind}.title`)}
      message={t(`common.${errorKind}.message`)}
    >
      {errorKind === 'renderError' && (
        <Button label={t('common.renderError.action')} onPress={resetErrorBoundary} />
      )}
    </MessageScreen>
  );
}
