import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Icon } from '@/components/icon';
import { NewerFormatError } from '@/db/format-version';

const SCROLL_CONTENT_STYLE = { flexGrow: 1 };

/** Replaces the app after a render error. It uses no store, because opening them may have failed. */
export function ErrorScreen({ error, resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  const errorKind = error instanceof NewerFormatError ? 'newerFormat' : 'renderError';

  return (
    <ScrollView contentContainerStyle={SCROLL_CONTENT_STYLE}>
      <View style={styles.screen}>
        <EmptyState
          illustration={<Icon name="document-outline" size={48} color="accentText" />}
          title={t(`common.${errorKind}.title`)}
          message={t(`common.${errorKind}.message`)}
        >
          {errorKind === 'renderError' && (
            <Button label={t('common.renderError.action')} onPress={resetErrorBoundary} />
          )}
        </EmptyState>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme, runtime) => ({
  screen: {
    flexGrow: 1,
    paddingTop: runtime.insets.top,
    paddingBottom: runtime.insets.bottom,
    paddingHorizontal: theme.sizes.screenMargin,
    backgroundColor: theme.colors.background,
  },
}));
