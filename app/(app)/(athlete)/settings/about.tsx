import type { ReactNode } from 'react';

import { DATA_TOPICS, LIMIT_TOPICS, METHOD_TOPICS } from '@/components/account/aboutTopics';
import { FramePrecisionCard } from '@/components/account/FramePrecisionCard';
import { JumpFormulaCard } from '@/components/account/JumpFormulaCard';
import { TopicCard } from '@/components/account/TopicCard';
import { Disclaimer, Screen, ScreenHeader, SectionLabel } from '@/components/ui';

export default function AboutRoute(): ReactNode {
  return (
    <Screen header={<ScreenHeader title="Data and method" />}>
      <SectionLabel>What is sent</SectionLabel>
      <TopicCard topics={DATA_TOPICS} />
      <SectionLabel>How results are calculated</SectionLabel>
      <JumpFormulaCard />
      <TopicCard topics={METHOD_TOPICS} />
      <SectionLabel>Limits</SectionLabel>
      <FramePrecisionCard />
      <TopicCard topics={LIMIT_TOPICS} />
      <Disclaimer />
    </Screen>
  );
}
