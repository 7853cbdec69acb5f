import type { ReactNode } from 'react';
import type { AccentName } from '../theme/colors';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';

interface CardTitleProps {
  title: string;
  icon?: IconName;
  accent?: AccentName;
  trailing?: ReactNode;
}

export function CardTitle({ title, icon, accent = 'green', trailing }: CardTitleProps) {
  return (
    <Row>
      {icon && <Icon name={icon} tone={accent} />}
      <Column isFlexible>
        <AppText variant="heading" role="heading">
          {title}
        </AppText>
      </Column>
      {trailing}
    </Row>
  );
}
