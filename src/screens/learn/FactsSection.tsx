import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PillButton } from '../../component/controls/PillButton';
import { AppList } from '../../component/layout/AppList';
import { SPACING } from '../../component/theme/tokens';
import { getFacts } from '../../store/factSelectors';
import type { FactTopic } from '../../types/fact';
import { FactCard } from './FactCard';
import { FactTopicHeader } from './FactTopicHeader';

type TopicFilter = FactTopic | 'All';

export function FactsSection(): ReactElement {
  const [selectedFilter, setSelectedFilter] = useState<TopicFilter>('All');
  const allFacts = getFacts();
  const filters: TopicFilter[] = ['All', ...new Set(allFacts.map(fact => fact.topic))];
  const facts = allFacts.filter(fact => selectedFilter === 'All' || fact.topic === selectedFilter);
  return (
    <>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.filterBar}
        contentContainerStyle={styles.filters}
      >
        {filters.map(filter => (
          <PillButton
            key={filter}
            label={filter === 'All' ? `All ${allFacts.length}` : filter}
            spokenLabel={`${filter} facts`}
            variant={filter === selectedFilter ? 'selected' : 'neutral'}
            onPress={() => setSelectedFilter(filter)}
          />
        ))}
      </ScrollView>
      {/* The key returns the list to its top when the filter changes. */}
      <AppList
        key={selectedFilter}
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

const styles = StyleSheet.create({
  filterBar: { flexGrow: 0, flexShrink: 0, marginTop: -SPACING.xs, marginBottom: SPACING.sm },
  filters: { gap: SPACING.sm, paddingHorizontal: SPACING.md },
});
