import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorLabel } from '@/hooks/use-color-label';
import { MAX_COLOR_COUNT } from '@/models/limits';
import { Button } from '../button';
import { ChipRow } from '../chip-row';
import { IconButton } from '../icon-button';
import { Section } from '../section';
import { Sheet } from '../sheet';
import { SpringPressable } from '../spring-pressable';
import { ColorCircle } from './color-circle';
import { ColorMixer } from './color-mixer';
import { ColorSuggestions } from './color-suggestions';
import { HintAnchor } from './hint-anchor';
import { SwatchGrid } from './swatch-grid';
import { useLimitedSelection } from './use-limited-selection';

type ColorPickerProps = {
  colors: string[];
  snapshotPath?: string;
  onChange(colors: string[]): void;
};

/** The chosen colours, which open a sheet of swatches and, from there, a free choice. */
export function ColorPicker({ colors, snapshotPath, onChange }: ColorPickerProps) {
  const { t } = useTranslation();
  const getColorLabel = useColorLabel();
  const selection = useLimitedSelection(colors, MAX_COLOR_COUNT, onChange);
  const [openSheet, setOpenSheet] = useState<'swatches' | 'mixer' | null>(null);
  const countText = t('common.valueOfMaximum', { value: colors.length, maximum: MAX_COLOR_COUNT });
  const canAddColor = colors.length < MAX_COLOR_COUNT;
  const showSwatches = () => setOpenSheet('swatches');
  const closeSheet = () => setOpenSheet(null);

  function showMixer(): void {
    if (canAddColor) setOpenSheet('mixer');
    else selection.refuseChoice();
  }

  function addCustomColor(color: string): void {
    selection.addChoices([color]);
    closeSheet();
  }

  return (
    <Section label={t('reflectionFields.colors.title')} detail={countText}>
      <ChipRow>
        {colors.map((color) => (
          <SpringPressable key={color} aria-label={getColorLabel(color)} onPress={showSwatches}>
            <ColorCircle color={color} />
          </SpringPressable>
        ))}
        {canAddColor && (
          <IconButton
            icon="add"
            fill="cardBackground"
            accessibilityLabel={t('reflectionFields.colors.add')}
            onPress={showSwatches}
          />
        )}
      </ChipRow>
      {snapshotPath && (
        <ColorSuggestions snapshotPath={snapshotPath} selectedColors={colors} onChange={onChange} />
      )}
      <Sheet
        isOpen={openSheet === 'swatches'}
        title={t('reflectionFields.colors.sheetTitle')}
        onClose={closeSheet}
        footer={
          <HintAnchor hint={selection.refusal ? t('reflectionFields.colors.limit') : undefined}>
            <Button label={t('common.done')} onPress={closeSheet} />
          </HintAnchor>
        }
      >
        <Section label={t('reflectionFields.colors.swatches')} detail={countText}>
          <SwatchGrid selectedColors={colors} onToggle={selection.toggleChoice} />
        </Section>
        <Button
          variant="link"
          icon="color-palette-outline"
          label={t('reflectionFields.colors.custom')}
          onPress={showMixer}
        />
      </Sheet>
      <Sheet
        isOpen={openSheet === 'mixer'}
        title={t('reflectionFields.colors.custom')}
        onClose={showSwatches}
      >
        <ColorMixer onSubmit={addCustomColor} />
      </Sheet>
    </Section>
  );
}
