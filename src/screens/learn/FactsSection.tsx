import { useState, type ReactElement } from 'react';
import { FilterChips } from '../../component/controls/FilterChips';
import { AppList } from '../../component/layout/AppList';
import { getFacts } from '../../store/factSelectors';
import type { FactTopic } from '../../types/fact';
import { FactCard } from './FactCard';
import { FactTopicHeader } from './FactTopicHeader';

export function FactsSection(): ReactElement {
  const [topic, setTopic] = useState<FactTopic | null>(null);
  const allFacts = getFacts();
  const topics = [...new Set(allFacts.map(fact => fact.topic))];
  const facts = allFacts.filter(fact => topic === null || fact.topic === topic);
  return (
    <>
      <FilterChips<FactTopic> options={topics} value={topic} onChange={setTopic} />
      {/* The key returns the list to its top when the filter changes. */}
      <AppList
        key={topic}
        data={facts}
        keyExtractor={fact => fact.id}
        renderItem={({ item, index }) => (
          <>
            {item.topic !== facts[index - 1]?.topic && <FactTopicHeader topic={item.topic} />}
            <FactCard text={item.text} factNumber={allFacts.indexOf(item) + 1} />
          </>
        )}
      />
    </>
  );
}
