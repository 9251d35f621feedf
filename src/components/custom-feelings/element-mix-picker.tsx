import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { ELEMENT_TYPES, type ElementType } from '@/models/guide';
import { Chip } from '../chip';
import { ChipGrid } from '../chip-grid';
import { Section } from '../section';
import { SpringPressable } from '../spring-pressable';
import { Typography } from '../typography';
import { ElementSample } from './element-sample';

type ElementTileProps = { elementType: ElementType; isSelected: boolean; onPress(): void };

function ElementTile({ elementType, isSelected, onPress }: ElementTileProps) {
  const { t } = useTranslation();
  const label = t(`customFeelings.elements.${elementType}`);

  return (
    <SpringPressable
      role="checkbox"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      containerStyle={styles.tileContainer}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <View aria-hidden style={styles.paper}>
        <ElementSample elementType={elementType} />
      </View>
      <Typography
        variant="caption"
        color={isSelected ? 'textOnAccent' : 'textPrimary'}
        isBold={isSelected}
        isCentered
      >
        {label}
      </Typography>
    </SpringPressable>
  );
}

type ElementMixPickerProps = { elements: ElementType[]; onChange(elements: ElementType[]): void };

/** The neutral mix has every element type, and shows as one choice with no tile selected. */
export function ElementMixPicker({ elements, onChange }: ElementMixPickerProps) {
  const { t } = useTranslation();
  const isNeutral = ELEMENT_TYPES.every((type) => elements.includes(type));
  const selectedTypes = isNeutral ? [] : elements;
  const selectNeutralMix = () => onChange([...ELEMENT_TYPES]);

  function toggleElement(elementType: ElementType): void {
    if (!selectedTypes.includes(elementType)) onChange([...selectedTypes, elementType]);
    else if (selectedTypes.length === 1) selectNeutralMix();
    else onChange(selectedTypes.filter((type) => type !== elementType));
  }

  return (
    <Section label={t('customFeelings.mix')}>
      <Chip
        role="checkbox"
        label={t('customFeelings.neutralMix')}
        isSelected={isNeutral}
        onPress={selectNeutralMix}
        style={styles.neutralChip}
      />
      <ChipGrid role="group" aria-label={t('customFeelings.mix')} columnCount={3}>
        {ELEMENT_TYPES.map((elementType) => (
          <ElementTile
            key={elementType}
            elementType={elementType}
            isSelected={selectedTypes.includes(elementType)}
            onPress={() => toggleElement(elementType)}
          />
        ))}
      </ChipGrid>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  neutralChip: { alignSelf: 'flex-start' },
  tileContainer: { flexGrow: 1 },
  tile: {
    flexGrow: 1,
    gap: theme.spacing[1],
    padding: theme.spacing[1],
    borderRadius: theme.radii.medium,
    borderWidth: 1,
    borderColor: theme.colors.outline,
    backgroundColor: theme.colors.cardBackground,
  },
  selectedTile: { backgroundColor: theme.colors.accent },
  paper: {
    borderRadius: theme.radii.medium - theme.spacing[1],
    backgroundColor: theme.colors.paperBackground,
  },
}));
