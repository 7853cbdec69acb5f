import type { ReactNode } from 'react';
import { CropIllustration } from '../../../shared/crops/CropIllustration';
import { useIsNarrowLayout } from '../../../shared/hooks/useIsNarrowLayout';
import { ListRow } from '../../../shared/ui/ListRow';
import { Column, Row } from '../../../shared/ui/Stack';

const ILLUSTRATION_SIZE = 44;

interface CropHeadingProps {
  cropId: string;
  title: string;
  subtitle: string;
  /** Moves below the title in a narrow layout. */
  trailing?: ReactNode;
}

export function CropHeading({ cropId, title, subtitle, trailing }: CropHeadingProps) {
  const isStacked = useIsNarrowLayout();
  return (
    <Column gap="sm">
      <ListRow
        leading={<CropIllustration cropId={cropId} size={ILLUSTRATION_SIZE} />}
        title={title}
        subtitle={subtitle}
        trailing={isStacked ? null : trailing}
      />
      {isStacked && trailing !== undefined && <Row>{trailing}</Row>}
    </Column>
  );
}
