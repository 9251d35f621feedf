import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import type { CustomFeeling } from '@/models/feeling';
import { Button } from '../button';
import { ListRow } from '../list-row';
import { RowGroup } from '../row-group';
import { Sheet } from '../sheet';
import { FeelingEditor } from './feeling-editor';
import { RemoveFeelingButton } from './remove-feeling-button';

type OpenSheet = { type: 'add' } | { type: 'list' } | { type: 'edit'; feeling: CustomFeeling };

type CustomFeelingActionsProps = {
  /** The custom feelings that can be edited. */
  feelings: readonly CustomFeeling[];
  onAdded(feelingId: string): void;
  onRemoved(feelingId: string): void;
};

/** The links under the feeling grid, and the sheets that add, edit and remove custom feelings. */
export function CustomFeelingActions({ feelings, onAdded, onRemoved }: CustomFeelingActionsProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<OpenSheet | null>(null);
  const closeSheet = () => setOpenSheet(null);

  function handleRemoval(feelingId: string): void {
    onRemoved(feelingId);
    closeSheet();
  }

  return (
    <View style={styles.links}>
      <Button
        variant="link"
        icon="add"
        label={t('customFeelings.add')}
        onPress={() => setOpenSheet({ type: 'add' })}
      />
      {feelings.length > 0 && (
        <Button
          variant="plain"
          label={t('customFeelings.edit')}
          onPress={() => setOpenSheet({ type: 'list' })}
        />
      )}
      <Sheet
        isOpen={openSheet?.type === 'list'}
        title={t('customFeelings.listTitle')}
        onClose={closeSheet}
      >
        <RowGroup>
          {feelings.map((feeling) => (
            <ListRow
              key={feeling.id}
              label={feeling.label}
              onPress={() => setOpenSheet({ type: 'edit', feeling })}
            />
          ))}
        </RowGroup>
      </Sheet>
      {openSheet?.type === 'add' && <FeelingEditor onSaved={onAdded} onClose={closeSheet} />}
      {openSheet?.type === 'edit' && (
        <FeelingEditor feeling={openSheet.feeling} onClose={closeSheet}>
          <RemoveFeelingButton feeling={openSheet.feeling} onRemoved={handleRemoval} />
        </FeelingEditor>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: theme.spacing[4],
  },
}));
