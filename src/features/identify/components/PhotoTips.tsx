import { useTranslation } from 'react-i18next';
import { useIsLargeText } from '../../../shared/hooks/useIsLargeText';
import { AppText } from '../../../shared/ui/AppText';
import { Card } from '../../../shared/ui/Card';
import { CardTitle } from '../../../shared/ui/CardTitle';
import { Column, Row } from '../../../shared/ui/Stack';
import { ExamplePhoto, PHOTO_FAULTS } from './drawing/ExamplePhoto';

export function PhotoTips({ title }: { title: string }) {
  const { t } = useTranslation('identify');
  const isLargeText = useIsLargeText();
  const TipLayout = isLargeText ? Column : Row;
  return (
    <Card>
      <CardTitle title={title} icon="lightbulb-on-outline" accent="yellow" />
      {PHOTO_FAULTS.map((fault) => (
        <TipLayout key={fault} gap="md">
          <Row>
            <ExamplePhoto scene={fault} />
            <ExamplePhoto scene="wellFramed" />
          </Row>
          <Column accessible isFlexible={!isLargeText} gap="xxs">
            <AppText variant="bodyStrong">{t(`tips.${fault}.title`)}</AppText>
            <AppText variant="caption" tone="secondary">
              {t(`tips.${fault}.message`)}
            </AppText>
          </Column>
        </TipLayout>
      ))}
      <AppText variant="caption" tone="secondary">
        {t('tips.limits')}
      </AppText>
    </Card>
  );
}
