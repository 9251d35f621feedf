import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { PromptFilterBar } from '@/components/prompt-filter-bar';
import { PromptStar } from '@/components/prompt-star';
import { Typography } from '@/components/typography';
import { useAnnouncement } from '@/hooks/use-announcement';
import { SIZES } from '@/styles/tokens';
import { useCurrentPrompt } from './use-current-prompt';

/** Fits three lines, so that the drawer does not change its height from one card to the next. */
const MIN_CARD_HEIGHT_PT = 150;

/** The drawer's content: one prompt card, a choice of category and a button for the next card. */
export function PromptBrowser() {
  const { t } = useTranslation();
  const { prompt, emptyReason, filter, hasNextPrompt, setFilter, showNextPrompt, enableOnePrompt } =
    useCurrentPrompt();
  const emptyTitle = t(`prompts.empty.${emptyReason}.title`);
  const canEnablePrompt = !prompt && emptyReason !== 'noneStarred';

  useAnnouncement(prompt?.text ?? emptyTitle);

  return (
    <>
      {prompt ? (
        <Card style={styles.card}>
          <View style={styles.cardHeader}>
            <Typography variant="label" color="accentText">
              {t(`prompts.groups.${prompt.category}`)}
            </Typography>
            <PromptStar prompt={prompt} size={SIZES.canvasTouchTarget} />
          </View>
          <Typography variant="subheading">{prompt.text}</Typography>
        </Card>
      ) : (
        <Card style={[styles.card, styles.emptyCard]}>
          <Typography variant="subheading" isCentered>
            {emptyTitle}
          </Typography>
          <Typography color="textSecondary" isCentered>
            {t(`prompts.empty.${emptyReason}.message`)}
          </Typography>
        </Card>
      )}
      <View style={styles.filterBar}>
        <PromptFilterBar filter={filter} onSelect={setFilter} />
      </View>
      {canEnablePrompt ? (
        <Button label={t('prompts.drawer.enableOne')} onPress={enableOnePrompt} />
      ) : (
        <Button
          label={t('prompts.drawer.next')}
          isDisabled={!hasNextPrompt}
          onPress={showNextPrompt}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { minHeight: MIN_CARD_HEIGHT_PT },
  filterBar: { marginHorizontal: -theme.sizes.screenMargin },
  emptyCard: { justifyContent: 'center' },
  cardHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginVertical: -theme.spacing[3],
    marginRight: -theme.spacing[3],
  },
}));
