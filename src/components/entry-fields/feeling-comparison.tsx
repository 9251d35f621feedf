import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reflection } from '@/models/layer';
import { Button } from '../button';
import { ChipRow } from '../chip-row';
import { Sheet } from '../sheet';
import { Typography } from '../typography';
import type { CheckInValues } from './check-in-values';
import { FeelingCard } from './feeling-card';
import { FeelingPicker } from './feeling-picker';
import { IntensitySlider } from './intensity-slider';

export type StateBefore = Pick<CheckInValues, 'feelingsBefore' | 'intensityBefore'>;
type StateAfter = Pick<Reflection, 'feelingsAfter' | 'intensityAfter'>;

/** Names the second state: 'now' straight after drawing, and 'after' in a saved entry. */
export type ReflectionMoment = 'now' | 'after';

type FeelingComparisonProps = {
  moment: ReflectionMoment;
  before: StateBefore;
  after: StateAfter;
  onChange(changes: Partial<StateAfter>): void;
};

/** The states before and after drawing, side by side. The second opens a sheet that edits it. */
export function FeelingComparison({ moment, before, after, onChange }: FeelingComparisonProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = () => setIsSheetOpen(false);

  return (
    <ChipRow>
      <FeelingCard
        title={t('reflectionFields.before')}
        feelingIds={before.feelingsBefore}
        intensity={before.intensityBefore}
      />
      <FeelingCard
        title={t(`reflectionFields.${moment}`)}
        placeholder={t('reflectionFields.feelingPlaceholder')}
        feelingIds={after.feelingsAfter}
        intensity={after.intensityAfter}
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        title={t(`reflectionFields.${moment}Title`)}
        onClose={closeSheet}
        footer={
          <>
            <Button label={t('common.done')} onPress={closeSheet} />
            <Button
              variant="plain"
              label={t('reflectionFields.clear')}
              onPress={() => onChange({ feelingsAfter: [], intensityAfter: undefined })}
            />
          </>
        }
      >
        <Typography color="textSecondary">{t('checkInFields.feelingsHint')}</Typography>
        <FeelingPicker
          feelingIds={after.feelingsAfter}
          onChange={(feelingsAfter) => onChange({ feelingsAfter })}
        />
        <IntensitySlider
          intensity={after.intensityAfter}
          onChange={(intensityAfter) => onChange({ intensityAfter })}
        />
      </Sheet>
    </ChipRow>
  );
}
