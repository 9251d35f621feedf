import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { ChoiceGroup } from '@/components/choice-group';
import { Section } from '@/components/section';
import { Sheet } from '@/components/sheet';
import { Typography } from '@/components/typography';
import { useUpdateSettings } from '@/hooks/use-update-settings';
import { getPaperAspect, PAPER_FORMATS, PAPER_ORIENTATIONS } from '@/models/paper';
import { useSetting } from '@/store/stores';
import { identifyPaper, type Paper } from '../utils/identify-paper';

type PaperPickerProps = { paperAspect: number; onChange(paperAspect: number): void };

/** A button that opens the choice of paper. The choice becomes the default for new pages. */
export function PaperPicker({ paperAspect, onChange }: PaperPickerProps) {
  const { t } = useTranslation();
  const updateSettings = useUpdateSettings();
  const [isOpen, setIsOpen] = useState(false);
  // A resumed draft's paper may differ from the one in the settings.
  const paper = identifyPaper(paperAspect, useSetting('paperOrientation'));
  const closeSheet = () => setIsOpen(false);

  function changePaper(changes: Partial<Paper>): void {
    const nextPaper = { ...paper, ...changes };
    onChange(getPaperAspect(nextPaper.paperFormat, nextPaper.paperOrientation));
    updateSettings(nextPaper);
  }

  return (
    <>
      <Button
        variant="link"
        icon="resize-outline"
        label={t('guideSetup.paper.open')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('guideSetup.paper.title')}
        onClose={closeSheet}
        footer={<Button label={t('common.done')} onPress={closeSheet} />}
      >
        <Typography color="textSecondary">{t('guideSetup.paper.hint')}</Typography>
        <Section label={t('guideSetup.paper.format')}>
          <ChoiceGroup
            accessibilityLabel={t('guideSetup.paper.format')}
            options={PAPER_FORMATS.map((value) => ({
              value,
              label: t(`guideSetup.paper.${value}`),
            }))}
            selectedValue={paper.paperFormat}
            onSelect={(paperFormat) => changePaper({ paperFormat })}
          />
        </Section>
        {paper.paperFormat !== 'square' && (
          <Section label={t('guideSetup.paper.orientation')}>
            <ChoiceGroup
              accessibilityLabel={t('guideSetup.paper.orientation')}
              options={PAPER_ORIENTATIONS.map((value) => ({
                value,
                label: t(`guideSetup.paper.${value}`),
                icon: `tablet-${value}-outline` as const,
              }))}
              selectedValue={paper.paperOrientation}
              columnCount={2}
              onSelect={(paperOrientation) => changePaper({ paperOrientation })}
            />
          </Section>
        )}
      </Sheet>
    </>
  );
}
