export type FactTopic = 'Sky' | 'Materials' | 'Life' | 'History' | 'Technology';

export interface Fact {
  id: string;
  topic: FactTopic;
  text: string;
}
