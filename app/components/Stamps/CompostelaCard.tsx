import { COMPOSTELA_DAILY_STAMP_COUNT, type Walk } from '@vieira/core';
import { range } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { useCompostelaStampCount } from '../../hooks/photos/useCompostelaStampCount';
import { AppText, Card, Column, Icon, Row } from '../Common';

/** Today's stamps against the two that the Compostela requires. Empty before the last 100 km. */
export function CompostelaCard({ walk }: { walk: Walk }) {
  const { t } = useTranslation('stamps');
  const stampCount = useCompostelaStampCount(walk);
  if (stampCount === null) return null;
  const requiredCount = COMPOSTELA_DAILY_STAMP_COUNT;
  const isComplete = stampCount >= requiredCount;

  return (
    <Card>
      <Column gap="xs">
        <Row justify="space-between">
          <AppText variant="bodyStrong" color={isComplete ? 'success' : 'text'}>
            {isComplete
              ? t('compostela.complete', { stampCount })
              : t('compostela.progress', { stampCount, requiredCount })}
          </AppText>
          <Row gap="none">
            {range(requiredCount).map((index) => (
              <Icon
                key={index}
                size={26}
                name={index < stampCount ? 'checkmark-circle' : 'ellipse-outline'}
                color={index < stampCount ? 'success' : 'textMuted'}
              />
            ))}
          </Row>
        </Row>
        <AppText variant="caption" color="textMuted">
          {t('compostela.rule')}
        </AppText>
      </Column>
    </Card>
  );
}
