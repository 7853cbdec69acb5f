import { sizes } from '../../../shared/theme/metrics';
import { AppText } from '../../../shared/ui/AppText';
import { Icon, type IconName } from '../../../shared/ui/Icon';
import { Row } from '../../../shared/ui/Stack';

export function FootNote({ icon, text }: { icon: IconName; text: string }) {
  return (
    <Row>
      <Icon name={icon} size={sizes.iconSmall} tone="secondary" />
      <AppText variant="caption" tone="secondary">
        {text}
      </AppText>
    </Row>
  );
}
