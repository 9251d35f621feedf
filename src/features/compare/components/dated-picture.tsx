import { PagePreview } from '@/components/page-preview/page-preview';
import { Typography } from '@/components/typography';
import { useDateFormat } from '@/hooks/use-date-format';
import type { Layer } from '@/models/layer';

/** One layer above its date. Its visibility and opacity in the stack do not apply. */
export function DatedPicture({ layer, paperAspect }: { layer: Layer; paperAspect: number }) {
  const { formatRecordDate } = useDateFormat();

  return (
    <>
      <PagePreview
        layers={[{ ...layer, isVisible: true, stackOpacity: 1 }]}
        paperAspect={paperAspect}
      />
      <Typography variant="label" color="textSecondary" isCentered>
        {formatRecordDate(layer)}
      </Typography>
    </>
  );
}
