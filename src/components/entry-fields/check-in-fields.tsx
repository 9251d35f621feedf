import { useTranslation } from 'react-i18next';
import { parseTags } from '@/lib/labels';
import { INTENTIONS } from '@/models/layer';
import { MAX_NOTE_LENGTH, MAX_TAG_COUNT } from '@/models/limits';
import { ChoiceGroup } from '../choice-group';
import { Section } from '../section';
import { TextField } from '../text-field';
import type { CheckInValues } from './check-in-values';
import { FeelingPicker } from './feeling-picker';
import { IntensitySlider } from './intensity-slider';
import { LabelPicker } from './label-picker';
import { useRecentLabels } from './use-recent-labels';

type CheckInFieldsProps = {
  values: CheckInValues;
  /** One event may call this twice, so merge `changes` with a state updater. */
  onChange(changes: Partial<CheckInValues>): void;
};

export function CheckInFields({ values, onChange }: CheckInFieldsProps) {
  const { t } = useTranslation();
  const recentTags = useRecentLabels('tags');

  return (
    <>
      <FeelingPicker
        feelingIds={values.feelingsBefore}
        onChange={(feelingsBefore) => onChange({ feelingsBefore })}
      />
      <IntensitySlider
        intensity={values.intensityBefore}
        onChange={(intensityBefore) => onChange({ intensityBefore })}
      />
      <Section label={t('checkInFields.intention')}>
        <ChoiceGroup
          accessibilityLabel={t('checkInFields.intention')}
          options={INTENTIONS.map((value) => ({ value, label: t(`entry.intentions.${value}`) }))}
          selectedValue={values.intention}
          columnCount={2}
          onSelect={(intention) => onChange({ intention })}
        />
      </Section>
      <LabelPicker
        translations={t('checkInFields.tags', { returnObjects: true })}
        detail={t('common.valueOfMaximum', { value: values.tags.length, maximum: MAX_TAG_COUNT })}
        labels={values.tags}
        maxCount={MAX_TAG_COUNT}
        text={values.tagText}
        typedLabels={parseTags(values.tagText)}
        recentLabels={recentTags}
        onChangeLabels={(tags) => onChange({ tags })}
        onChangeText={(tagText) => onChange({ tagText })}
      />
      <TextField
        label={t('checkInFields.note')}
        placeholder={t('checkInFields.notePlaceholder')}
        value={values.noteText}
        maxLength={MAX_NOTE_LENGTH}
        multiline
        onChangeText={(noteText) => onChange({ noteText })}
      />
    </>
  );
}
