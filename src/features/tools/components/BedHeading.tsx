import type { ReactNode } from 'react';
import { AppText } from '../../../shared/ui/AppText';
import { Row } from '../../../shared/ui/Stack';

export function BedHeading({ name, badge }: { name: string; badge: ReactNode }) {
  return (
    <Row isSpread isWrapping>
      <AppText variant="title" role="heading" numberOfLines={3}>
        {name}
      </AppText>
      {badge}
    </Row>
  );
}
