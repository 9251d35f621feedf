import { isSameDay } from 'date-fns/isSameDay';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';
import { Card } from '@/components/card';
import { IconButton } from '@/components/icon-button';
import { IntensityDots } from '@/components/intensity-dots';
import { OutlinedLabels } from '@/components/outlined-labels';
import { PageThumbnail } from '@/components/page-preview/page-thumbnail';
import { SpringPressable } from '@/components/spring-pressable';
import { Typography } from '@/components/typography';
import { useCompactLayout } from '@/hooks/use-compact-layout';
import { useDateFormat } from '@/hooks/use-date-format';
import { useEntryLabels } from '@/hooks/use-entry-labels';
import { usePageTitle } from '@/hooks/use-page-title';
import { getLocalDate } from '@/lib/local-date';
import type { Layer } from '@/models/layer';
import type { Page } from '@/models/page';
import type { SearchCriteria } from '../search/find-entries';
import { HighlightedText } from '../search/highlighted-text';
import { useMatchDescription } from '../search/use-match-description';
import { ResumeBadge } from './resume-badge';

const THUMBNAIL_SIZE = { width: 84, height: 119 };

type PageCardProps = {
  page: Page;
  /** The layer whose date and check-in the card shows. */
  layer: Layer;
  previewLayers: readonly Layer[];
  hasDraft: boolean;
  today: Date;
  criteria: SearchCriteria;
  onPress(): void;
  onDiscard?(): void;
};

export function PageCard({
  page,
  layer,
  previewLayers,
  hasDraft,
  today,
  criteria,
  onPress,
  onDiscard,
}: PageCardProps) {
  const { t } = useTranslation();
  const { formatDate, formatRecordDate } = useDateFormat();
  const { getFeelingLabel } = useEntryLabels();
  const { isCompactWidth } = useCompactLayout();
  const title = usePageTitle(page);

  const date = getLocalDate(layer);
  const dateText = isSameDay(date, today)
    ? t('journal.todayAt', { time: formatDate(date, 'time') })
    : formatRecordDate(layer);
  const feelingLabels = layer.feelingsBefore.map(getFeelingLabel);
  const layerCountText = t('journal.layerCount', { count: previewLayers.length });
  const matchDescription = useMatchDescription(layer, criteria);
  const accessibilityLabel = [
    title,
    dateText,
    ...(matchDescription ? [matchDescription] : []),
    ...feelingLabels,
    t('entry.intensity', { value: layer.intensityBefore }),
    hasDraft ? t('journal.resume') : layerCountText,
  ].join(', ');

  return (
    <View>
      <SpringPressable aria-label={accessibilityLabel} onPress={onPress}>
        <Card style={[styles.card, !isCompactWidth && styles.cardRow]}>
          <PageThumbnail
            layers={previewLayers}
            paperAspect={page.paperAspect}
            size={THUMBNAIL_SIZE}
          />
          <View style={[styles.summary, !isCompactWidth && styles.summaryInRow]}>
            <View
              style={[styles.heading, onDiscard && !isCompactWidth && styles.headingBesideButton]}
            >
              <Typography variant="label" color="textSecondary">
                {dateText}
              </Typography>
              <Typography variant="subheading" numberOfLines={2}>
                <HighlightedText text={title} terms={criteria.terms} />
              </Typography>
              {matchDescription && (
                <Typography variant="caption" color="textSecondary" numberOfLines={3}>
                  <HighlightedText text={matchDescription} terms={criteria.terms} />
                </Typography>
              )}
            </View>
            <OutlinedLabels labels={feelingLabels} />
            <View style={styles.footer}>
              <IntensityDots intensity={layer.intensityBefore} />
              {hasDraft ? (
                <ResumeBadge />
              ) : (
                <Typography variant="caption" color="textSecondary">
                  {layerCountText}
                </Typography>
              )}
            </View>
          </View>
        </Card>
      </SpringPressable>
      {/* A sibling of the card, because a screen reader cannot reach a button inside a button. */}
      {onDiscard && (
        <IconButton
          icon="trash-outline"
          color="textSecondary"
          accessibilityLabel={t('journal.discardDraft.action')}
          onPress={onDiscard}
          style={styles.discardButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.spacing[4], padding: theme.spacing[3] },
  cardRow: { flexDirection: 'row', alignItems: 'center' },
  summary: { gap: theme.spacing[2] },
  summaryInRow: { flex: 1 },
  heading: { gap: theme.spacing[1] },
  headingBesideButton: { paddingRight: theme.spacing[6] },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: theme.spacing[2],
  },
  discardButton: { position: 'absolute', top: theme.spacing[1], right: 0 },
}));
