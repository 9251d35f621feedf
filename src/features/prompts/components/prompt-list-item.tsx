import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '@/components/card';
import { PromptStar } from '@/components/prompt-star';
import { SpringPressable } from '@/components/spring-pressable';
import { SwitchIndicator } from '@/components/switch-row';
import { Typography } from '@/components/typography';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useGuardedWrite } from '@/hooks/use-guarded-write';
import type { Prompt } from '@/models/prompt';
import { usePromptStore } from '@/store/stores';

type PromptListItemProps = { prompt: Prompt; onEdit(prompt: Prompt): void };

export function PromptListItem({ prompt, onEdit }: PromptListItemProps) {
  const { t } = useTranslation();
  const runGuardedWrite = useGuardedWrite();
  const setPromptsEnabled = usePromptStore((state) => state.setPromptsEnabled);
  const { isCompactWidth } = useCompactLayout();
  const { id, text, enabled, builtIn, edited } = prompt;

  return (
    <Card style={[styles.card, isCompactWidth && styles.wrappedCard]}>
      <SpringPressable
        aria-label={t('prompts.edit', { text })}
        onPress={() => onEdit(prompt)}
        containerStyle={isCompactWidth ? styles.fullWidth : styles.textContainer}
        style={styles.text}
      >
        <Typography color={enabled ? 'textPrimary' : 'textSecondary'}>{text}</Typography>
        {(edited || !builtIn) && (
          <Typography variant="label" color="accentText">
            {edited ? t('prompts.editedBadge') : t('prompts.customBadge')}
          </Typography>
        )}
      </SpringPressable>
      <PromptStar prompt={prompt} />
      <SpringPressable
        role="switch"
        aria-label={text}
        aria-checked={enabled}
        onPress={() => runGuardedWrite(() => setPromptsEnabled([prompt], !enabled))}
        style={styles.switch}
      >
        {/* The key stops the thumb from animating when the list recycles this row. */}
        <SwitchIndicator key={id} isOn={enabled} />
      </SpringPressable>
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0 },
  wrappedCard: { flexWrap: 'wrap', justifyContent: 'flex-end' },
  fullWidth: { width: '100%', paddingRight: theme.spacing[4] },
  textContainer: { flex: 1 },
  text: {
    justifyContent: 'center',
    gap: theme.spacing[1],
    minHeight: theme.sizes.button,
    paddingVertical: theme.spacing[3],
    paddingLeft: theme.spacing[4],
  },
  switch: {
    justifyContent: 'center',
    minHeight: theme.sizes.button,
    paddingRight: theme.spacing[3],
  },
}));
