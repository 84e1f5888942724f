import { useNavigation } from '@react-navigation/native';
import type { ImportResult } from '@turnout/domain/imports/activity-import.ts';
import { useState, type ReactElement } from 'react';
import { useMe } from '../../core/session/me.ts';
import { Button } from '../../ui/controls/button.tsx';
import { ListRow } from '../../ui/layout/list-row.tsx';
import { RowGroup } from '../../ui/layout/row-group.tsx';
import { Section } from '../../ui/layout/section.tsx';
import { describeResult, OUTCOME_LABELS } from './labels.ts';

const INITIAL_ROW_COUNT = 10;
const ADDED_ROW_COUNT = 100;

interface ResultsSectionProps {
  outcome: ImportResult['outcome'];
  results: ImportResult[];
}

/** Lists those of `results` that have this `outcome`. */
export function ResultsSection({ outcome, results }: ResultsSectionProps): ReactElement | null {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  const matchingResults = results.filter((result) => result.outcome === outcome);
  if (matchingResults.length === 0) return null;
  return (
    <Section title={OUTCOME_LABELS[outcome]}>
      <RowGroup>
        {matchingResults.slice(0, rowCount).map((result, index) => (
          <ResultRow key={index} result={result} />
        ))}
      </RowGroup>
      {rowCount < matchingResults.length && (
        <Button
          label="Show more"
          variant="plain"
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </Section>
  );
}

function ResultRow({ result }: { result: ImportResult }): ReactElement {
  const navigation = useNavigation();
  const { units } = useMe();
  const { name, activityId } = result;
  return (
    <ListRow
      title={name}
      subtitle={describeResult(result, units)}
      onPress={activityId ? () => navigation.navigate('ActivityDetail', { activityId }) : undefined}
    />
  );
}
