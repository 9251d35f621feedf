import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/button';
import { Typography } from '@/components/typography';
import { useGuardedWrite } from '@/hooks/use-guarded-write';
import type { Prompt, PromptCategory } from '@/models/prompt';
import { usePromptStore } from '@/store/stores';

type CategoryHeadingProps = { category: PromptCategory; prompts: readonly Prompt[] };

/** A category's name, with a button that enables or disables the `prompts` listed under it. */
export function CategoryHeading({ category, prompts }: CategoryHeadingProps) {
  const { t } = useTranslation();
  const runGuardedWrite = useGuardedWrite();
  const setPromptsEnabled = usePromptStore((state) => state.setPromptsEnabled);
  const hasEnabledPrompt = prompts.some((prompt) => prompt.enabled);
  const categoryLabel = t(`prompts.groups.${category}`);
  const actionLabel = hasEnabledPrompt ? t('prompts.disableGroup') : t('prompts.enableGroup');

  return (
    <View style={styles.heading}>
      <Typography role="heading" variant="subheading">
        {categoryLabel}
      </Typography>
      <Button
        variant="link"
        label={actionLabel}
        accessibilityLabel={`${actionLabel}: ${categoryLabel}`}
        onPress={() => runGuardedWrite(() => setPromptsEnabled(prompts, !hasEnabledPrompt))}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: theme.spacing[3],
    paddingTop: theme.spacing[2],
  },
}));
