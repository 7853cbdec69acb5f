import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../shared/ui/Card';
import { Screen, ScreenScrollView } from '../../../shared/ui/Screen';
import { SectionHeading } from '../../../shared/ui/SectionHeading';
import { Column } from '../../../shared/ui/Stack';
import { CreditRow } from '../components/CreditRow';
import { CREDIT_GROUPS } from '../credits';

export function CreditsPage() {
  const { t } = useTranslation('settings', { keyPrefix: 'credits' });
  return (
    <Screen title={t('title')} subtitle={t('subtitle')}>
      <ScreenScrollView>
        {CREDIT_GROUPS.map(({ key, credits }) => (
          <Fragment key={key}>
            <SectionHeading title={t(`groups.${key}`)} />
            <Card>
              <Column gap="lg">
                {credits.map((credit) => (
                  <CreditRow key={credit.key} credit={credit} />
                ))}
              </Column>
            </Card>
          </Fragment>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
