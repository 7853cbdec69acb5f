import { fontScaleLimits } from '../theme/metrics';
import { AppText } from './AppText';
import { Column } from './Stack';

interface HeaderTitleProps {
  title: string;
  subtitle?: string;
  /** `header` for a page, and the smaller `title`, which may wrap, for a modal. */
  variant: 'header' | 'title';
}

export function HeaderTitle({ title, subtitle, variant }: HeaderTitleProps) {
  return (
    <Column isFlexible>
      <AppText
        variant={variant}
        role="heading"
        numberOfLines={variant === 'header' ? 1 : 2}
        maxFontSizeMultiplier={fontScaleLimits.fixedWidth}
      >
        {title}
      </AppText>
      {subtitle !== undefined && (
        <AppText
          variant="caption"
          tone="secondary"
          numberOfLines={1}
          maxFontSizeMultiplier={fontScaleLimits.fixedWidth}
        >
          {subtitle}
        </AppText>
      )}
    </Column>
  );
}
