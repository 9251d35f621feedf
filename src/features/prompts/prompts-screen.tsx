import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { EmptyState } from '@/components/empty-state';
import { Icon } from '@/components/icon';
import { ScreenLayout } from '@/components/screen-layout';
import { usePrompts } from '@/hooks/use-prompts';
import { filterPrompts } from '@/lib/prompts/list-prompts';
import type { Prompt, PromptFilter } from '@/models/prompt';
import { PromptEditor } from './components/prompt-editor';
import { PromptList } from './components/prompt-list';
import { PromptsHeader } from './components/prompts-header';

export function PromptsScreen() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<PromptFilter>('all');
  const [isAdding, setIsAdding] = useState(false);
  const [promptToEdit, setPromptToEdit] = useState<Prompt | null>(null);
  const prompts = filterPrompts(usePrompts(), filter);
  const isEmpty = prompts.length === 0;

  return (
    <ScreenLayout
      isScrollable={isEmpty}
      header={
        <PromptsHeader filter={filter} onSelectFilter={setFilter} onAdd={() => setIsAdding(true)} />
      }
    >
      {isEmpty ? (
        <EmptyState
          illustration={<Icon name="star-outline" size={48} color="accentText" />}
          title={t('prompts.empty.noneStarred.title')}
          message={t('prompts.empty.noneStarred.message')}
        >
          <Button
            variant="secondary"
            label={t('prompts.showAll')}
            onPress={() => setFilter('all')}
          />
        </EmptyState>
      ) : (
        <PromptList key={filter} prompts={prompts} onEdit={setPromptToEdit} />
      )}
      {isAdding && (
        <PromptEditor
          initialCategory={filter === 'all' || filter === 'starred' ? 'direction' : filter}
          onAdded={setFilter}
          onClose={() => setIsAdding(false)}
        />
      )}
      {promptToEdit && (
        <PromptEditor
          prompt={promptToEdit}
          initialCategory={promptToEdit.category}
          onClose={() => setPromptToEdit(null)}
        />
      )}
    </ScreenLayout>
  );
}
