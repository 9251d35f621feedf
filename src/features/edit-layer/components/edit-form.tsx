import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { CheckInFields } from '@/components/entry-fields/check-in-fields';
import { hasRequiredValues } from '@/components/entry-fields/check-in-values';
import { ReflectionFields } from '@/components/entry-fields/reflection-fields';
import { FieldMessage } from '@/components/field-message';
import { ScreenHeader } from '@/components/screen-header';
import { ScreenLayout } from '@/components/screen-layout';
import { ScreenTitle } from '@/components/screen-title';
import { SnapshotField } from '@/components/snapshot/snapshot-field';
import { TextField } from '@/components/text-field';
import { Typography } from '@/components/typography';
import { usePageTitle } from '@/hooks/use-page-title';
import type { Layer } from '@/models/layer';
import { MAX_TITLE_LENGTH } from '@/models/limits';
import type { Page } from '@/models/page';
import { useEditForm } from '../hooks/use-edit-form';

export function EditForm({ page, layer, caption }: { page: Page; layer: Layer; caption: string }) {
  const { t } = useTranslation();
  const { values, exitConfirmation, changeValues, submitForm } = useEditForm(page, layer);
  const defaultTitle = usePageTitle({ ...page, title: undefined });
  const canSave = hasRequiredValues(values);
  // A snapshot is written at once, so Discard does not revert it.
  const [initialSnapshotPath] = useState(layer.snapshotPath);
  const isSnapshotChanged = layer.snapshotPath !== initialSnapshotPath;

  return (
    <ScreenLayout
      header={<ScreenHeader caption={caption} />}
      footer={
        <>
          <FieldMessage message={canSave ? undefined : t('editLayer.missingFeeling')} />
          <Button label={t('common.save')} isDisabled={!canSave} onPress={submitForm} />
        </>
      }
    >
      <ScreenTitle title={t('editLayer.title')} />
      <TextField
        label={t('editLayer.pageTitle')}
        placeholder={defaultTitle}
        value={values.titleText}
        maxLength={MAX_TITLE_LENGTH}
        returnKeyType="done"
        onChangeText={(titleText) => changeValues({ titleText })}
      />
      <SnapshotField layer={layer} />
      <Typography role="heading" variant="heading" style={styles.heading}>
        {t('editLayer.before')}
      </Typography>
      <CheckInFields values={values} onChange={changeValues} />
      <Typography role="heading" variant="heading" style={styles.heading}>
        {t('editLayer.after')}
      </Typography>
      <ReflectionFields
        moment="after"
        before={values}
        values={values}
        snapshotPath={layer.snapshotPath}
        onChange={changeValues}
      />
      <ConfirmSheet
        title={t('editLayer.discard.title')}
        message={t(`editLayer.discard.${isSnapshotChanged ? 'snapshotMessage' : 'message'}`)}
        confirmLabel={t('editLayer.discard.confirm')}
        {...exitConfirmation}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create((theme) => ({
  heading: { marginTop: theme.spacing[3] },
}));
