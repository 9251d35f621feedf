import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
// React Native's own ScrollView does not scroll sideways inside a bottom sheet on Android.
import { ScrollView } from 'react-native-gesture-handler';
import { StyleSheet } from 'react-native-unistyles';
import { useIsMotionReduced } from '@/hooks/use-is-motion-reduced';
import { PROMPT_FILTERS, type PromptFilter } from '@/models/prompt';
import { Chip } from './chip';

/** The selected chip's distance from the left edge, which leaves part of the previous one in view. */
const SELECTED_CHIP_INSET_PT = 96;

type PromptFilterBarProps = { filter: PromptFilter; onSelect(filter: PromptFilter): void };

/** One line of chips as wide as the screen, which scrolls to the selected one. */
export function PromptFilterBar({ filter, onSelect }: PromptFilterBarProps) {
  const { t } = useTranslation();
  const isMotionReduced = useIsMotionReduced();
  const scrollViewRef = useRef<ScrollView>(null);
  const [chipOffsets, setChipOffsets] = useState<Partial<Record<PromptFilter, number>>>({});
  const scrollOffset = Math.max(0, (chipOffsets[filter] ?? 0) - SELECTED_CHIP_INSET_PT);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ x: scrollOffset, animated: !isMotionReduced });
  }, [scrollOffset, isMotionReduced]);

  function storeChipOffset(value: PromptFilter, offset: number): void {
    setChipOffsets((offsets) => ({ ...offsets, [value]: offset }));
  }

  return (
    <ScrollView ref={scrollViewRef} horizontal showsHorizontalScrollIndicator={false}>
      <View role="radiogroup" aria-label={t('prompts.filter')} style={styles.chips}>
        {PROMPT_FILTERS.map((value) => (
          <View
            key={value}
            onLayout={(event) => storeChipOffset(value, event.nativeEvent.layout.x)}
          >
            <Chip
              role="radio"
              label={t(`prompts.groups.${value}`)}
              isSelected={value === filter}
              onPress={() => onSelect(value)}
            />
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create((theme) => ({
  chips: {
    flexDirection: 'row',
    gap: theme.spacing[2],
    paddingHorizontal: theme.sizes.screenMargin,
  },
}));
