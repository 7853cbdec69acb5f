import { memo } from 'react';
import { AppText } from '../../../shared/ui/AppText';
import { Column } from '../../../shared/ui/Stack';

export const StepHeading = memo(function StepHeading({ title, help }: { title: string; help?: string }) {
  return (
    <Column gap="xs">
      <AppText variant="title" role="heading">
        {title}
      </AppText>
      {help !== undefined && <AppText tone="secondary">{help}</AppText>}
    </Column>
  );
});
