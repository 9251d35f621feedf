import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '@/components/icon-button';
import { TextBox } from '@/components/text-box';

type SearchFieldProps = {
  label: string;
  query: string;
  onChangeQuery(query: string): void;
  autoFocus?: boolean;
};

export function SearchField({ label, query, onChangeQuery, autoFocus }: SearchFieldProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.container}>
      <TextBox
        role="searchbox"
        accessibilityLabel={label}
        placeholder={label}
        value={query}
        onChangeText={onChangeQuery}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton
          icon="close-circle"
          color="textSecondary"
          accessibilityLabel={t('journal.search.clearText')}
          onPress={() => onChangeQuery('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { justifyContent: 'center' },
  input: { paddingRight: theme.sizes.touchTarget, borderRadius: theme.radii.full },
  clearButton: { position: 'absolute', right: theme.spacing[1] },
}));
