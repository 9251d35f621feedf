import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { includesLabel, matchesQuery, mergeLabels } from '@/lib/labels';
import { MAX_LABEL_LENGTH } from '@/models/limits';
import { countCodePoints, isWithinLength } from '@/models/text';
import { Chip } from '../chip';
import { ChipRow } from '../chip-row';
import { FieldMessage } from '../field-message';
import { Section } from '../section';
import { TextBox } from '../text-box';
import { HintAnchor } from './hint-anchor';
import { useLimitedSelection } from './use-limited-selection';

const MAX_SUGGESTION_COUNT = 8;

type LabelPickerProps = {
  translations: { title: string; add: string; input: string; placeholder: string; limit: string };
  /** Shown opposite the title. */
  detail?: string;
  labels: string[];
  maxCount: number;
  /** Text that is typed and not yet confirmed. */
  text: string;
  /** The labels that `text` parses to. */
  typedLabels: string[];
  /** Always offered, before the suggestions. */
  builtInLabels?: readonly string[];
  recentLabels: string[];
  formatLabel?(label: string): string;
  onChangeLabels(labels: string[]): void;
  onChangeText(text: string): void;
};

/** Picks tags or materials from chips, or from typed text, which also filters the suggestions. */
export function LabelPicker({
  translations,
  detail,
  labels,
  maxCount,
  text,
  typedLabels,
  builtInLabels = [],
  recentLabels,
  formatLabel = (label) => label,
  onChangeLabels,
  onChangeText,
}: LabelPickerProps) {
  const { t } = useTranslation();
  const selection = useLimitedSelection(labels, maxCount, onChangeLabels);
  const [isInputRequested, setIsInputRequested] = useState(false);
  const isInputShown = isInputRequested || text !== '';

  const query = typedLabels.at(-1) ?? '';
  const suggestions = recentLabels
    .filter((label) => !builtInLabels.includes(label) && matchesQuery(label, query))
    .slice(0, MAX_SUGGESTION_COUNT);
  const overlongLabel = typedLabels.find((label) => !isWithinLength(label, MAX_LABEL_LENGTH));

  function getErrorMessage(): string | undefined {
    if (overlongLabel) {
      return t('common.textTooLong', { count: countCodePoints(overlongLabel) - MAX_LABEL_LENGTH });
    }
    return mergeLabels(labels, typedLabels).length > maxCount ? translations.limit : undefined;
  }

  function confirmLabels(newLabels: string[]): void {
    if (!overlongLabel && selection.addChoices(newLabels)) onChangeText('');
  }

  function handleChipPress(label: string): void {
    const isCompletion =
      query !== '' && !includesLabel(labels, label) && matchesQuery(formatLabel(label), query);
    if (isCompletion) confirmLabels([...typedLabels.slice(0, -1), label]);
    else selection.toggleChoice(label);
  }

  const errorMessage = getErrorMessage();

  return (
    <Section
      label={translations.title}
      detail={overlongLabel ? `${countCodePoints(overlongLabel)} / ${MAX_LABEL_LENGTH}` : detail}
      detailColor={errorMessage ? 'danger' : 'textSecondary'}
    >
      {isInputShown && (
        <TextBox
          accessibilityLabel={translations.input}
          placeholder={translations.placeholder}
          value={text}
          isInvalid={errorMessage !== undefined}
          autoFocus={isInputRequested}
          autoCapitalize="none"
          returnKeyType="done"
          submitBehavior={text === '' ? 'blurAndSubmit' : 'submit'}
          blurOnSubmit={text === ''}
          onFocus={() => setIsInputRequested(true)}
          onChangeText={onChangeText}
          onSubmitEditing={() => confirmLabels(typedLabels)}
        />
      )}
      <FieldMessage message={errorMessage} />
      <HintAnchor hint={selection.refusal && !errorMessage ? translations.limit : undefined}>
        <ChipRow>
          {mergeLabels(builtInLabels, suggestions, labels).map((label) => (
            <Chip
              key={label}
              role="checkbox"
              label={formatLabel(label)}
              isSelected={includesLabel(labels, label)}
              onPress={() => handleChipPress(label)}
            />
          ))}
          {!isInputShown && (
            <Chip icon="add" label={translations.add} onPress={() => setIsInputRequested(true)} />
          )}
        </ChipRow>
      </HintAnchor>
    </Section>
  );
}
