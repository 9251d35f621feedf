import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { useGuardedWrite } from '@/hooks/use-guarded-write';
import { useHaptics } from '@/hooks/use-haptics';
import type { Prompt } from '@/models/prompt';
import { usePromptStore } from '@/store/stores';
import { SIZES } from '@/styles/tokens';
import { Icon } from './icon';
import { SpringPressable } from './spring-pressable';

type PromptStarProps = {
  prompt: Prompt;
  /** The touch target's side, in points. */
  size?: number;
};

export function PromptStar({ prompt, size = SIZES.touchTarget }: PromptStarProps) {
  const { t } = useTranslation();
  const playHaptic = useHaptics();
  const runGuardedWrite = useGuardedWrite();
  const setPromptSaved = usePromptStore((state) => state.setPromptSaved);

  function toggleSaved(): void {
    playHaptic('selection');
    runGuardedWrite(() => setPromptSaved(prompt.id, !prompt.saved));
  }

  return (
    <SpringPressable
      role="checkbox"
      aria-label={t('prompts.star', { text: prompt.text })}
      aria-checked={prompt.saved}
      onPress={toggleSaved}
      style={styles.star(size)}
    >
      <Icon
        name={prompt.saved ? 'star' : 'star-outline'}
        color={prompt.saved ? 'accentText' : 'textSecondary'}
      />
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  star: (size: number) => ({
    width: size,
    minHeight: size,
    alignItems: 'center',
    justifyContent: 'center',
  }),
});
