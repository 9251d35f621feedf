import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Chip } from '@/components/chip';
import { FILTER_NAMES, type FilterName } from '../search/find-entries';
import type { JournalSearch } from '../search/use-journal-search';
import { FilterSheet } from './filter-sheet';
import { useFilterLabel } from './use-filter-label';

type FilterChipProps = { name: FilterName; values: readonly string[]; onPress(): void };

function FilterChip({ name, values, onPress }: FilterChipProps) {
  const { t } = useTranslation();
  const valueLabels = values.map(useFilterLabel(name));
  const firstLabel = valueLabels[0] ?? t(`journal.filters.names.${name}`);

  return (
    <Chip
      label={values.length > 1 ? `${firstLabel} +${values.length - 1}` : firstLabel}
      accessibilityLabel={[t(`journal.filters.titles.${name}`), ...valueLabels].join(', ')}
      trailingIcon="chevron-down"
      isSelected={values.length > 0}
      onPress={onPress}
    />
  );
}

export function FilterBar({ search }: { search: JournalSearch }) {
  return (
    <View>
      <ScrollView
        horizontal
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
      >
        <View style={styles.chips}>
          {FILTER_NAMES.map((name) => (
            <FilterChip
              key={name}
              name={name}
              values={search.criteria.filters[name]}
              onPress={() => search.setOpenFilterName(name)}
            />
          ))}
        </View>
      </ScrollView>
      {search.openFilterName && <FilterSheet name={search.openFilterName} search={search} />}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  chips: {
    flexDirection: 'row',
    gap: theme.spacing[2],
    paddingHorizontal: theme.sizes.screenMargin,
    paddingVertical: theme.spacing[2],
  },
}));
