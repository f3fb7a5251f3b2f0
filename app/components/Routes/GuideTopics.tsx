import type { LocalizedText, RouteGuide } from '@vieira/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText, Card, Column, IconTile, Pill, Row, type IconName } from '../Common';

const DIFFICULTY_TONES = { easy: 'success', moderate: 'warning', hard: 'danger' } as const;

interface TopicCardProps {
  icon: IconName;
  title: string;
  text: LocalizedText;
  badge?: ReactNode;
}

function TopicCard({ icon, title, text, badge }: TopicCardProps) {
  const { language } = useFormatter();
  return (
    <Card>
      <Row gap="md">
        <IconTile icon={icon} size={36} />
        <Column fill>
          <AppText role="heading" variant="section">
            {title}
          </AppText>
        </Column>
        {badge}
      </Row>
      <AppText>{text[language]}</AppText>
    </Card>
  );
}

export function GuideTopics({ guide }: { guide: RouteGuide }) {
  const { t } = useTranslation('routes');
  const { level } = guide.difficulty;
  return (
    <>
      <TopicCard icon="compass" title={t('guide.character')} text={guide.character} />
      <TopicCard
        icon="trending-up"
        title={t('guide.difficulty')}
        text={guide.difficulty.text}
        badge={<Pill tone={DIFFICULTY_TONES[level]} label={t(`guide.levels.${level}`)} />}
      />
      <TopicCard icon="calendar" title={t('guide.season')} text={guide.season} />
      <TopicCard icon="train" title={t('guide.gettingThere')} text={guide.gettingThere} />
    </>
  );
}
