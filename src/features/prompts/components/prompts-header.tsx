import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { IconButton } from '@/components/icon-button';
import { PromptFilterBar } from '@/components/prompt-filter-bar';
import { ScreenTitle } from '@/components/screen-title';
import type { PromptFilter } from '@/models/prompt';
import { PromptsMenu } from './prompts-menu';

type PromptsHeaderProps = {
  filter: PromptFilter;
  onSelectFilter(filter: PromptFilter): void;
  onAdd(): void;
};

export function PromptsHeader({ filter, onSelectFilter, onAdd }: PromptsHeaderProps) {
  const { t } = useTranslation();

  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <ScreenTitle variant="display" title={t('common.tabs.Prompts')}>
          <IconButton icon="add" accessibilityLabel={t('prompts.add')} onPress={onAdd} />
          <PromptsMenu />
        </ScreenTitle>
      </View>
      <PromptFilterBar filter={filter} onSelect={onSelectFilter} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { gap: theme.spacing[3], paddingTop: theme.spacing[4], paddingBottom: theme.spacing[2] },
  title: { paddingHorizontal: theme.sizes.screenMargin },
}));
