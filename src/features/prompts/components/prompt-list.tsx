import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { VirtualList } from '@/components/virtual-list';
import { filterPrompts } from '@/lib/prompts/list-prompts';
import { PROMPT_CATEGORIES, type Prompt, type PromptCategory } from '@/models/prompt';
import { CategoryHeading } from './category-heading';
import { PromptListItem } from './prompt-list-item';

type Row =
  | { type: 'heading'; category: PromptCategory; prompts: readonly Prompt[] }
  | { type: 'prompt'; prompt: Prompt };

/** FlashList anchors the visible rows by default, which would insert a new prompt out of view. */
const DISABLED_SCROLL_ANCHORING = { disabled: true };

function buildRows(allPrompts: readonly Prompt[]): Row[] {
  return PROMPT_CATEGORIES.flatMap((category): Row[] => {
    const prompts = filterPrompts(allPrompts, category);
    if (prompts.length === 0) return [];
    const promptRows = prompts.map((prompt): Row => ({ type: 'prompt', prompt }));
    return [{ type: 'heading', category, prompts }, ...promptRows];
  });
}

type PromptListProps = { prompts: readonly Prompt[]; onEdit(prompt: Prompt): void };

export function PromptList({ prompts, onEdit }: PromptListProps) {
  return (
    <VirtualList
      data={buildRows(prompts)}
      keyExtractor={(row) => (row.type === 'heading' ? row.category : row.prompt.id)}
      getItemType={(row) => row.type}
      maintainVisibleContentPosition={DISABLED_SCROLL_ANCHORING}
      ListFooterComponent={<View style={styles.footer} />}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          {row.type === 'heading' ? (
            <CategoryHeading category={row.category} prompts={row.prompts} />
          ) : (
            <PromptListItem prompt={row.prompt} onEdit={onEdit} />
          )}
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { paddingHorizontal: theme.sizes.screenMargin, paddingBottom: theme.spacing[2] },
  footer: { height: theme.spacing[4] },
}));
