import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { hasFilters, type SearchCriteria } from './find-entries';

function getCriteriaKind({ terms, filters }: SearchCriteria) {
  if (!hasFilters(filters)) return 'search';
  return terms.length > 0 ? 'searchAndFilters' : 'filters';
}

export function NoResults({ criteria, onClear }: { criteria: SearchCriteria; onClear(): void }) {
  const { t } = useTranslation();
  const kind = getCriteriaKind(criteria);

  // The wrapper stops the content from being centred, where the keyboard would cover it.
  return (
    <View>
      <EmptyState
        title={t('journal.noResults.title')}
        message={t(`journal.noResults.${kind}.message`)}
      >
        <Button
          variant="secondary"
          label={t(`journal.noResults.${kind}.action`)}
          onPress={onClear}
        />
      </EmptyState>
    </View>
  );
}
