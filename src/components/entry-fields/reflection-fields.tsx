import { useTranslation } from 'react-i18next';
import { useEntryLabels } from '@/hooks/use-entry-labels';
import { parseMaterials } from '@/lib/labels';
import { BUILT_IN_MATERIALS } from '@/models/layer';
import { MAX_MATERIAL_COUNT, MAX_REFLECTION_LENGTH } from '@/models/limits';
import { TextField } from '../text-field';
import { ColorPicker } from './color-picker';
import { FeelingComparison, type ReflectionMoment, type StateBefore } from './feeling-comparison';
import { LabelPicker } from './label-picker';
import type { ReflectionValues } from './reflection-values';
import { ShiftPicker } from './shift-picker';
import { useRecentLabels } from './use-recent-labels';

type ReflectionFieldsProps = {
  moment: ReflectionMoment;
  before: StateBefore;
  values: ReflectionValues;
  /** The snapshot from which colours are suggested. */
  snapshotPath?: string;
  /** One event may call this twice, so merge `changes` into the latest values. */
  onChange(changes: Partial<ReflectionValues>): void;
};

export function ReflectionFields({
  moment,
  before,
  values,
  snapshotPath,
  onChange,
}: ReflectionFieldsProps) {
  const { t } = useTranslation();
  const { getMaterialLabel } = useEntryLabels();
  const recentMaterials = useRecentLabels('materials');

  return (
    <>
      <FeelingComparison moment={moment} before={before} after={values} onChange={onChange} />
      <ShiftPicker shift={values.shift} onChange={(shift) => onChange({ shift })} />
      <TextField
        label={t('reflectionFields.sentence')}
        placeholder={t('reflectionFields.sentencePlaceholder')}
        value={values.reflectionText}
        maxLength={MAX_REFLECTION_LENGTH}
        multiline
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onChangeText={(reflectionText) => onChange({ reflectionText })}
      />
      <LabelPicker
        translations={t('reflectionFields.materials', { returnObjects: true })}
        labels={values.materials}
        maxCount={MAX_MATERIAL_COUNT}
        text={values.materialText}
        typedLabels={parseMaterials(values.materialText, getMaterialLabel)}
        builtInLabels={BUILT_IN_MATERIALS}
        recentLabels={recentMaterials}
        formatLabel={getMaterialLabel}
        onChangeLabels={(materials) => onChange({ materials })}
        onChangeText={(materialText) => onChange({ materialText })}
      />
      <ColorPicker
        colors={values.colors}
        snapshotPath={snapshotPath}
        onChange={(colors) => onChange({ colors })}
      />
    </>
  );
}
